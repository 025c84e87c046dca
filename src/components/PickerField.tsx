import type {LucideIcon} from 'lucide-react-native';

import {mergeClasses} from '@/utils/mergeClasses';

import FieldFrame, {type FieldFrameProps} from './FieldFrame';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props extends FieldFrameProps {
  icon: LucideIcon;
  valueText: string | undefined;
  placeholder?: string;
  onPress(): void;
}

/** A form field that opens a picker instead of the keyboard. */
export default function PickerField({
  icon,
  valueText,
  placeholder,
  onPress,
  ...frameProps
}: Props) {
  const text = valueText ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={() => onPress()}
        className={mergeClasses(
          'min-h-14 flex-row items-center gap-2 rounded-lg border bg-fill px-4 py-2',
          frameProps.error ? 'border-danger' : 'border-border',
        )}>
        <Icon icon={icon} color="muted" />
        <Text className={mergeClasses('flex-1', !valueText && 'text-muted')}>
          {text}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}
