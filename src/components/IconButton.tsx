import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {type ColorName, FLOATING_SHADOW} from '@/constants/theme';
import {mergeClasses} from '@/utils/mergeClasses';

import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `floating` is the round control over a map. */
  variant?: 'plain' | 'floating' | 'filled';
  color?: ColorName;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'surface' : 'text',
  isDisabled,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="size-11 items-center justify-center">
      <View
        style={variant === 'floating' && FLOATING_SHADOW}
        className={mergeClasses(
          'size-10 items-center justify-center rounded-full',
          variant === 'floating' && 'bg-surface',
          variant === 'filled' && 'bg-primary',
        )}>
        <Icon icon={icon} color={color} size={variant === 'plain' ? 24 : 20} />
      </View>
    </Touchable>
  );
}
