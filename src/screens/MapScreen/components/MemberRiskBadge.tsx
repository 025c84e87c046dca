import Badge from '@/components/Badge';
import ScoreBadge from '@/components/ScoreBadge';
import {useHasFeature} from '@/hooks/useCurrentUser';
import {useStorms} from '@/hooks/useStorms';

import type {Person} from '../people';

/** A warning to shelter replaces the score, which can be low during one. */
export default function MemberRiskBadge({person}: {person: Person}) {
  const {userId, status, location} = person;
  const hasScores = useHasFeature('member_scores');
  const isInPath = useStorms().storms.some(
    storm => storm.requiresShelterNow && storm.memberIdsInPath.includes(userId),
  );
  if (!location || status === 'stale') {
    return null;
  }
  if (isInPath) {
    return <Badge label="In the path" tone="danger" />;
  }
  return hasScores && <ScoreBadge score={location.score ?? null} />;
}
