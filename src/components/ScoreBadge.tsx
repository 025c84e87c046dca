import {getRiskLevel} from '@/domain/riskLevel';

import Badge from './Badge';

export default function ScoreBadge({score}: {score: number | null}) {
  return (
    <Badge
      label={score === null ? 'No crime data' : `Worry ${score}`}
      tone={getRiskLevel(score).tone}
    />
  );
}
