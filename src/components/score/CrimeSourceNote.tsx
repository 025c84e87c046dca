import type {ScoreResult} from '@/api/generated';
import Text from '@/components/Text';
import {describeCrimeSource} from '@/domain/scoreText';

export default function CrimeSourceNote({result}: {result: ScoreResult}) {
  return (
    <Text variant="footnote">
      {describeCrimeSource(result, Date.now())?.text ??
        "There's no crime data here, which doesn't mean it's safe."}
    </Text>
  );
}
