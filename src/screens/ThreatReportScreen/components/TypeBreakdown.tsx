import type {IncidentTypeCount} from '@/api/generated';
import Card from '@/components/Card';
import MeterRow from '@/components/score/MeterRow';
import Section from '@/components/Section';
import {formatCount} from '@/domain/formatText';

import {groupRareTypes} from '../groupRareTypes';

interface Props {
  typeCounts: IncidentTypeCount[];
}

export default function TypeBreakdown({typeCounts}: Props) {
  const rows = groupRareTypes(typeCounts);
  const maxCount = Math.max(...rows.map(row => row.count));
  return (
    <Section title="What gets reported">
      <Card className="mt-1 gap-3.5">
        {rows.map(({type, count}) => (
          <MeterRow
            key={type}
            label={type}
            valueText={formatCount(count, 'report')}
            fraction={count / maxCount}
            tone="primary"
          />
        ))}
      </Card>
    </Section>
  );
}
