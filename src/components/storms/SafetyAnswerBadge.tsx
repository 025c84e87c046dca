import type {SafetyCheck} from '@/api/generated';
import Badge from '@/components/Badge';

interface Props {
  check: SafetyCheck;
  userId: string;
}

/** A call for help stands until it is withdrawn. "I'm safe" counts only for its own check. */
export default function SafetyAnswerBadge({check, userId}: Props) {
  const answer = check.answers.find(candidate => candidate.userId === userId);
  if (answer?.status === 'needs_help') {
    return <Badge label="Needs help" tone="danger" />;
  }
  if (answer?.checkId === check.id) {
    return <Badge label="I'm safe" tone="low" />;
  }
  return userId === check.requesterId ? (
    <Badge label="Asked" tone="muted" />
  ) : (
    <Badge label="No answer" tone="elevated" />
  );
}
