import Section from '@/components/Section';

import ChecklistRow from '../components/ChecklistRow';
import type {ChecklistItem} from '../hooks/useChecklist';

interface Props {
  title: string;
  items: ChecklistItem[];
}

export default function ChecklistSection({title, items}: Props) {
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {items.map(item => (
        <ChecklistRow key={item.title} {...item} />
      ))}
    </Section>
  );
}
