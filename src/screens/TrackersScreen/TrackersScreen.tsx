import {useAtomValue} from 'jotai';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import {View} from 'react-native';

import {suspectTrackersAtom, undismissedTrackersAtom} from '@/atoms/trackers';
import ListRow from '@/components/ListRow';
import PlanGate from '@/components/PlanGate';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import IosLimitBanner from '@/components/trackers/IosLimitBanner';
import ScanProblemBanners from '@/components/trackers/ScanProblemBanners';
import TrackerRow from '@/components/trackers/TrackerRow';
import type {DeviceTrack} from '@/domain/trackers/sample';
import type {StackScreenProps} from '@/navigation/types';

import ScanSummary from './sections/ScanSummary';

function renderRow(track: DeviceTrack) {
  return <TrackerRow key={track.device.deviceKey} track={track} />;
}

export default function TrackersScreen({
  navigation,
}: StackScreenProps<'Trackers'>) {
  const tracks = useAtomValue(suspectTrackersAtom);
  const suspects = useAtomValue(undismissedTrackersAtom);
  const ownTracks = tracks.filter(track => !suspects.includes(track));
  return (
    <PlanGate feature="trackers">
      <Screen title="Trackers">
        <ScanProblemBanners />
        <ScanSummary suspectCount={suspects.length} />
        {suspects.length > 0 && <View>{suspects.map(renderRow)}</View>}
        <Section title="What you can do">
          <ListRow
            icon={FootprintsIcon}
            title="Run a follow check"
            subtitle="Walk a few blocks and see what comes along"
            onPress={() => navigation.navigate('FollowCheck')}
          />
          <ListRow
            icon={LifeBuoyIcon}
            title="If you find a tracker"
            subtitle="Stay safe, keep evidence, get help"
            onPress={() => navigation.navigate('TrackerGuidance')}
          />
        </Section>
        {ownTracks.length > 0 && (
          <Section title="Your devices">{ownTracks.map(renderRow)}</Section>
        )}
        <IosLimitBanner />
      </Screen>
    </PlanGate>
  );
}
