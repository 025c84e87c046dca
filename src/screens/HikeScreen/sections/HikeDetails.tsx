import LocateOffIcon from 'lucide-react-native/icons/locate-off';
import {View} from 'react-native';

import type {Hike} from '@/api/generated';
import EmptyState from '@/components/EmptyState';
import HikeStatistics from '@/components/hikes/HikeStatistics';
import TrackMap from '@/components/map/TrackMap';
import Text from '@/components/Text';
import {formatDayAndTime} from '@/domain/formatTime';
import {smoothAltitudes} from '@/domain/hike/measureTrack';
import {splitTrack} from '@/domain/hike/track';

import ElevationChart from '../components/ElevationChart';

export default function HikeDetails({hike}: {hike: Hike}) {
  const segments = splitTrack(hike.points);
  const altitudesM = smoothAltitudes(hike.points);
  return (
    <>
      {segments.length > 0 ? (
        <View className="-mx-5 min-h-48 grow">
          <TrackMap segments={segments} />
        </View>
      ) : (
        <EmptyState
          icon={LocateOffIcon}
          title="No track"
          message="This phone had no GPS during the hike."
        />
      )}
      <Text variant="heading">{formatDayAndTime(hike.startedAt)}</Text>
      <HikeStatistics {...hike} />
      {altitudesM.length > 1 && <ElevationChart altitudesM={altitudesM} />}
      {segments.length > 1 && (
        <Text variant="footnote">
          GPS was lost along the dashed parts. They count as straight lines.
        </Text>
      )}
    </>
  );
}
