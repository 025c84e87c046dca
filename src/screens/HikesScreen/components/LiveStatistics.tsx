import type {HikeFields} from '@/api/generated';
import type {HikeRecording} from '@/atoms/hike';
import {computeElapsedS} from '@/background/hikes/hikeActions';
import HikeStatistics from '@/components/hikes/HikeStatistics';
import {useNow} from '@/hooks/useNow';

interface Props extends Pick<HikeFields, 'distanceM' | 'elevationGainM'> {
  recording: HikeRecording;
}

/** Renders each second, which the map beside it must not. */
export default function LiveStatistics({recording, ...measurements}: Props) {
  const durationS = computeElapsedS(recording, useNow(1000));
  return <HikeStatistics {...measurements} durationS={durationS} />;
}
