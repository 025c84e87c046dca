import type {ScoreResult} from '@/api/generated';
import Card from '@/components/Card';
import MeterRow from '@/components/score/MeterRow';
import {getRiskLevel} from '@/domain/riskLevel';
import {
  describeAlertFactor,
  describeCrimeFactor,
  describeHourFactor,
} from '@/domain/scoreText';
import {useNow} from '@/hooks/useNow';

/** Colors a component of 0 to 1 like the score of 1 to 10 that it corresponds to. */
function toMeterProps(component: number) {
  const {tone} = getRiskLevel(Math.round(1 + 9 * component));
  return {fraction: component, tone};
}

export default function FactorsCard({result}: {result: ScoreResult}) {
  const nowMs = useNow();
  return (
    <Card className="gap-3.5">
      <MeterRow
        label="Crime nearby"
        valueText={describeCrimeFactor(result)}
        {...toMeterProps(result.crimeComponent)}
      />
      <MeterRow
        label="Time of day"
        valueText={describeHourFactor(result)}
        {...toMeterProps(result.hourComponent)}
      />
      <MeterRow
        label="Live alerts"
        valueText={describeAlertFactor(result, nowMs)}
        {...toMeterProps(result.alertComponent)}
      />
    </Card>
  );
}
