import Button from '@/components/Button';
import Text from '@/components/Text';
import Sheet from '@/modals/Sheet';
import type {EventScope} from '@/navigation/routes/calendar';

const ACTIONS = {
  edit: {verb: 'Edit', variant: 'tinted'},
  delete: {verb: 'Delete', variant: 'destructive'},
} as const;

interface Props {
  action: keyof typeof ACTIONS;
  onSelect(scope: EventScope): void;
  onClose(): void;
}

export default function ScopeSheet({action, onSelect, onClose}: Props) {
  const {verb, variant} = ACTIONS[action];

  function selectScope(scope: EventScope) {
    onClose();
    onSelect(scope);
  }

  return (
    <Sheet title="This event repeats" onClose={onClose}>
      <Text className="mb-2 text-muted">
        The change shows on everyone's calendar.
      </Text>
      <Button
        label={`${verb} only this one`}
        variant={variant}
        onPress={() => selectScope('occurrence')}
      />
      <Button
        label={`${verb} every week`}
        variant={variant}
        onPress={() => selectScope('all')}
      />
    </Sheet>
  );
}
