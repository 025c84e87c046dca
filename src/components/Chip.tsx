import type {LucideIcon} from 'lucide-react-native';

import {mergeClasses} from '@/utils/mergeClasses';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
}

export default function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
}: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-4',
        isSelected
          ? 'border-primary bg-primary-tint'
          : 'border-border bg-surface',
      )}>
      {icon && (
        <Icon icon={icon} size={16} color={isSelected ? 'primary' : 'text'} />
      )}
      <Text
        numberOfLines={1}
        className={mergeClasses(
          'shrink font-semibold text-sm',
          isSelected && 'text-primary',
        )}>
        {label}
      </Text>
    </Touchable>
  );
}
