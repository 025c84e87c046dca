import type {ScoreResult} from '@/api/generated';
import Badge from '@/components/Badge';
import ScoreBadge from '@/components/ScoreBadge';
import {findSevereWarning} from '@/domain/scoreText';
import {useNow} from '@/hooks/useNow';

/** A severe warning replaces the score, which could be low on a quiet street. */
export default function ResultBadge({result}: {result: ScoreResult}) {
  return findSevereWarning(result, useNow()) ? (
    <Badge label="Warning" tone="danger" />
  ) : (
    <ScoreBadge score={result.score} />
  );
}
