import type {ScoreResult} from '@/api/generated';
import Section from '@/components/Section';
import Text from '@/components/Text';
import {describeFeedProblem} from '@/domain/describeFeedProblem';
import {describeAlertFactor, formatAlert} from '@/domain/scoreText';
import {useNow} from '@/hooks/useNow';

export default function AlertList({result}: {result: ScoreResult}) {
  const nowMs = useNow();
  const {alerts, alertFeed} = result;
  return (
    <Section
      title="Live alerts"
      description={
        alerts.length === 0
          ? describeAlertFactor(result, nowMs)
          : (describeFeedProblem('Weather warnings', alertFeed) ?? undefined)
      }>
      {alerts.map(alert => (
        <Text key={alert.id}>{formatAlert(alert, nowMs)}</Text>
      ))}
    </Section>
  );
}
