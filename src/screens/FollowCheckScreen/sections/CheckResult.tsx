import FootprintsIcon from 'lucide-react-native/icons/footprints';
import RadarIcon from 'lucide-react-native/icons/radar';

import EmptyState from '@/components/EmptyState';
import Section from '@/components/Section';
import TrackerRow from '@/components/trackers/TrackerRow';
import {formatCount} from '@/domain/formatText';
import {formatDistance} from '@/domain/formatUnits';
import type {FollowCheckResult} from '@/domain/trackers/evaluateFollowCheck';
import {PLACE_SEPARATION_M} from '@/domain/trackers/sample';

export default function CheckResult({result}: {result: FollowCheckResult}) {
  const {tracks, sampleCount, distanceM, isConclusive} = result;
  const coverage = `${formatCount(sampleCount, 'scan')} across ${formatDistance(distanceM)}`;
  if (!isConclusive) {
    return (
      <EmptyState
        icon={FootprintsIcon}
        title="Inconclusive"
        message={`This check had ${coverage}. It needs three scans across ${formatDistance(PLACE_SEPARATION_M)}. Try again and go farther.`}
      />
    );
  }
  if (tracks.length === 0) {
    return (
      <EmptyState
        icon={RadarIcon}
        title="No Bluetooth device came along"
        message={`Based on ${coverage}. A GPS-only tracker would not show here.`}
      />
    );
  }
  return (
    <Section
      title={`${formatCount(tracks.length, 'device')} came along`}
      description={`Based on ${coverage}. Your own watch, earbuds or car will be among them.`}>
      {tracks.map(track => (
        <TrackerRow key={track.device.deviceKey} track={track} />
      ))}
    </Section>
  );
}
