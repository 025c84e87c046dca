import type {HikeFields} from '@/api/generated';
import StatisticsRow from '@/components/StatisticsRow';
import {formatTimer} from '@/domain/formatTime';
import {formatDistance, formatElevation} from '@/domain/formatUnits';

type Props = Pick<HikeFields, 'distanceM' | 'elevationGainM' | 'durationS'>;

export default function HikeStatistics({
  distanceM,
  elevationGainM,
  durationS,
}: Props) {
  return (
    <StatisticsRow
      values={{
        Distance: formatDistance(distanceM),
        Climbed:
          elevationGainM === null ? 'No data' : formatElevation(elevationGainM),
        Time: formatTimer(durationS),
      }}
    />
  );
}
