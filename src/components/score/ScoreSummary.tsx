import {View} from 'react-native';

import type {ScoreResult} from '@/api/generated';
import Text from '@/components/Text';
import {findSevereWarning, formatScoreHeadline} from '@/domain/scoreText';
import {useIsTextLarge} from '@/hooks/useFontScale';
import {useNow} from '@/hooks/useNow';
import {mergeClasses} from '@/utils/mergeClasses';

import {getScoreTone} from './getScoreTone';
import ScoreRing from './ScoreRing';

interface Props {
  result: ScoreResult;
  caption: string;
  /** Puts a small ring beside the text instead of a large one above it. */
  isCompact?: boolean;
}

export default function ScoreSummary({result, caption, isCompact}: Props) {
  const nowMs = useNow();
  const isTextLarge = useIsTextLarge();
  const isRow = isCompact && !isTextLarge;
  const alignment = isRow ? 'text-left' : 'text-center';
  return (
    <View
      className={mergeClasses(
        'items-center',
        isCompact && 'shrink grow',
        isRow ? 'flex-row gap-4' : 'gap-2',
      )}>
      <ScoreRing
        score={result.score}
        tone={getScoreTone(result, nowMs)}
        isCompact={isCompact}
      />
      <View aria-live="polite" className="shrink">
        <Text
          variant="heading"
          className={mergeClasses(
            'text-xl',
            alignment,
            findSevereWarning(result, nowMs) ? 'text-danger' : 'text-text',
          )}>
          {formatScoreHeadline(result, nowMs)}
        </Text>
        <Text variant="caption" className={alignment}>
          {caption}
        </Text>
      </View>
    </View>
  );
}
