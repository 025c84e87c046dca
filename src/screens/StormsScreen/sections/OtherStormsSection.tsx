import type {StormFeature} from '@/api/generated';
import ListRow from '@/components/ListRow';
import Section from '@/components/Section';
import {getStormIcon} from '@/components/storms/getStormIcon';
import {formatCount, formatList} from '@/domain/formatText';
import {affectsFamily, formatStormName, getStormTone} from '@/domain/storms';

interface Props {
  storms: StormFeature[];
  onSelect(stormId: string): void;
}

export default function OtherStormsSection({storms, onSelect}: Props) {
  if (storms.length === 0) {
    return null;
  }
  return (
    <Section title="Other alerts">
      {storms.map(storm => (
        <ListRow
          key={storm.id}
          icon={getStormIcon(storm.name)}
          tone={getStormTone(storm)}
          title={formatStormName(storm)}
          subtitle={affectsFamily(storm) ? describeReach(storm) : 'Nearby'}
          onPress={() => onSelect(storm.id)}
        />
      ))}
    </Section>
  );
}

function describeReach({coversHome, memberIdsInPath}: StormFeature): string {
  const subjects = coversHome ? ['Home'] : [];
  if (memberIdsInPath.length > 0) {
    subjects.push(formatCount(memberIdsInPath.length, 'person', 'people'));
  }
  return `Covers ${formatList(subjects)}`;
}
