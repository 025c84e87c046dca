import {View} from 'react-native';

import ProgressRing from '@/components/ProgressRing';
import Text from '@/components/Text';
import type {Tone} from '@/constants/tones';

interface Props {
  score: number | null;
  tone: Tone;
  isCompact?: boolean;
}

export default function ScoreRing({score, tone, isCompact}: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={
        score === null ? 'No Worry Score' : `Worry Score ${score} out of 10`
      }>
      <ProgressRing
        fraction={(score ?? 0) / 10}
        size={isCompact ? 72 : 164}
        tone={tone}
      />
      <View className="absolute inset-0 items-center justify-center">
        <Text
          allowFontScaling={false}
          className={isCompact ? 'font-bold text-2xl' : 'font-bold text-6xl'}>
          {score ?? '?'}
        </Text>
        {score !== null && !isCompact && (
          <Text variant="caption" allowFontScaling={false}>
            out of 10
          </Text>
        )}
      </View>
    </View>
  );
}
