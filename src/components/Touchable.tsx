import {Pressable, type PressableProps} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

/** The base of every control: a button that dims when pressed or disabled. */
export default function Touchable({
  className,
  disabled,
  ...props
}: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClasses(
        'active:opacity-60',
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
