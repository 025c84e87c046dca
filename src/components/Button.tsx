import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';

import {useColors} from '@/hooks/useColors';
import {mergeClasses} from '@/utils/mergeClasses';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {background: 'bg-primary', color: 'surface'},
  secondary: {background: 'bg-fill', color: 'text'},
  tinted: {background: 'bg-primary-tint', color: 'primary'},
  plain: {background: '', color: 'primary'},
  destructive: {background: 'bg-danger-tint', color: 'danger'},
  emergency: {background: 'bg-sos', color: 'white'},
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** 44 high instead of 56. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  className,
}: Props) {
  const {background, color} = VARIANTS[variant];
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-lg px-4 py-2',
        isCompact ? 'min-h-11' : 'min-h-14',
        background,
        className,
      )}>
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} />}
      <Text
        style={{color: colors[color]}}
        className={mergeClasses(
          'shrink text-center font-semibold',
          isCompact ? 'text-base' : 'text-lg',
        )}>
        {label}
      </Text>
    </Touchable>
  );
}
