import {useAtomValue} from 'jotai';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import {View} from 'react-native';

import {hikePointsAtom, type HikeRecording} from '@/atoms/hike';
import TrackMap from '@/components/map/TrackMap';
import SosButton from '@/components/sos/SosButton';
import {measureTrack} from '@/domain/hike/measureTrack';
import {downsampleTrack, splitTrack} from '@/domain/hike/track';

import LiveStatistics from './LiveStatistics';

const HIKER_MARKER = {icon: FootprintsIcon, accessibilityLabel: 'You'};

export default function LiveTrack({recording}: {recording: HikeRecording}) {
  const points = useAtomValue(hikePointsAtom);
  return (
    <>
      <LiveStatistics recording={recording} {...measureTrack(points)} />
      <View className="-mx-5 min-h-44 grow bg-fill">
        <TrackMap
          segments={splitTrack(downsampleTrack(points))}
          endMarker={HIKER_MARKER}
        />
        <View className="absolute bottom-4 right-5">
          <SosButton />
        </View>
      </View>
    </>
  );
}
