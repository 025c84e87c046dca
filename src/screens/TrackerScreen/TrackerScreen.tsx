import {useAtom, useAtomValue} from 'jotai';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import RadarIcon from 'lucide-react-native/icons/radar';
import {useMemo} from 'react';
import {View} from 'react-native';

import {dismissedDeviceKeysAtom, scanSamplesAtom} from '@/atoms/trackers';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ListRow from '@/components/ListRow';
import Screen from '@/components/Screen';
import ShareRecordButton from '@/components/trackers/ShareRecordButton';
import {formatAge, formatDayAndTime} from '@/domain/formatTime';
import {describeTrack} from '@/domain/trackers/formatSightingRecord';
import {TRACKER_LABELS} from '@/domain/trackers/identifyDevice';
import {groupByDevice} from '@/domain/trackers/sample';
import {useNow} from '@/hooks/useNow';
import type {StackScreenProps} from '@/navigation/types';

import SightingMap from './sections/SightingMap';

export default function TrackerScreen({
  navigation,
  route,
}: StackScreenProps<'Tracker'>) {
  const {deviceKey} = route.params;
  const nowMs = useNow();
  const samples = useAtomValue(scanSamplesAtom);
  const [dismissedKeys, setDismissedKeys] = useAtom(dismissedDeviceKeysAtom);
  const isOwn = dismissedKeys.includes(deviceKey);
  const track = useMemo(
    () =>
      groupByDevice(samples).find(({device}) => device.deviceKey === deviceKey),
    [samples, deviceKey],
  );

  function toggleOwnership() {
    const otherKeys = dismissedKeys.filter(key => key !== deviceKey);
    setDismissedKeys(isOwn ? otherKeys : [...otherKeys, deviceKey]);
  }

  if (!track) {
    return (
      <Screen title="Tracker">
        <EmptyState
          icon={RadarIcon}
          title="These sightings have expired"
          message="Porchlight will warn you if the device turns up again."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TRACKER_LABELS[track.device.kind]}
      footer={
        <View className="flex-row gap-2">
          <Button
            label={isOwn ? 'Not mine' : 'This is mine'}
            variant="secondary"
            onPress={toggleOwnership}
            className="flex-1"
          />
          <Button
            label="What to do"
            onPress={() => navigation.navigate('TrackerGuidance')}
            className="flex-1"
          />
        </View>
      }>
      {isOwn && (
        <Banner message="You won't be warned about it. Many devices change their Bluetooth ID daily, so it may be listed again." />
      )}
      {!isOwn && track.device.isOwnerNearby && (
        <Banner
          tone="moderate"
          message="It reports that its owner is nearby, so it may belong to you or to someone you're with."
        />
      )}
      <SightingMap track={track} />
      <View>
        <ListRow
          icon={MapPinIcon}
          title={describeTrack(track)}
          subtitle={`Last seen ${formatAge(track.lastSample.atMs, nowMs)}`}
        />
        <ListRow
          icon={ClockIcon}
          title="First seen"
          subtitle={formatDayAndTime(track.firstSample.atMs)}
        />
      </View>
      <ShareRecordButton tracks={[track]} />
    </Screen>
  );
}
