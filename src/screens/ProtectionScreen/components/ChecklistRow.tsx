import Badge from '@/components/Badge';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';

import type {ChecklistItem} from '../hooks/useChecklist';

const STATE_TONES = {on: 'low', off: 'moderate', unknown: 'muted'} as const;

export default function ChecklistRow({
  title,
  description,
  icon,
  state,
  fix,
}: ChecklistItem) {
  const tone = STATE_TONES[state];
  return (
    <ListRow
      title={title}
      subtitle={description}
      icon={icon}
      tone={tone}
      trailing={
        fix ? (
          <Button
            {...fix}
            variant="tinted"
            isCompact
            accessibilityLabel={`${fix.label}: ${title}`}
            className="max-w-[40%] px-3"
          />
        ) : (
          <Badge label={state === 'on' ? 'On' : 'Checking'} tone={tone} />
        )
      }
    />
  );
}
