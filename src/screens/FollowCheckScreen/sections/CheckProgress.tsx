import {View} from 'react-native';

import ProgressRing from '@/components/ProgressRing';
import Text from '@/components/Text';
import {formatCount} from '@/domain/formatText';
import {formatDistance} from '@/domain/formatUnits';
import type {FollowCheckResult} from '@/domain/trackers/evaluateFollowCheck';
import {PLACE_SEPARATION_M} from '@/domain/trackers/sample';

export default function CheckProgress({result}: {result: FollowCheckResult}) {
  const {distanceM, sampleCount, isConclusive} = result;
  return (
    <View className="items-center gap-2 pt-4">
      <View className="mb-2 size-48 items-center justify-center">
        <View className="absolute">
          <ProgressRing
            size={192}
            fraction={Math.min(1, distanceM / PLACE_SEPARATION_M)}
            tone="primary"
          />
        </View>
        <Text className="font-bold text-2xl">{formatDistance(distanceM)}</Text>
        <Text variant="caption">{formatCount(sampleCount, 'scan')}</Text>
      </View>
      <Text variant="heading" aria-live="polite">
        {isConclusive ? "That's far enough" : 'Keep going'}
      </Text>
      <Text className="text-center text-muted">
        {isConclusive
          ? 'Tap End to see which devices came along.'
          : `Get at least ${formatDistance(PLACE_SEPARATION_M)} from where you started.`}
      </Text>
    </View>
  );
}
