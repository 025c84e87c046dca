import CheckIcon from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import Chip from '@/components/Chip';
import FieldFrame from '@/components/FieldFrame';
import {useCircleMembers} from '@/hooks/useCircle';

interface Props {
  value: string | null;
  error?: string;
  onChange(assigneeId: string | null): void;
}

export default function AssigneeField({value, error, onChange}: Props) {
  const options = [
    {userId: null, displayName: 'Anyone'},
    ...useCircleMembers(),
  ];
  return (
    <FieldFrame label="Who's it for" error={error}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {options.map(({userId, displayName}) => (
          <Chip
            key={userId ?? 'anyone'}
            label={displayName}
            icon={userId === value ? CheckIcon : undefined}
            isSelected={userId === value}
            onPress={() => onChange(userId)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
