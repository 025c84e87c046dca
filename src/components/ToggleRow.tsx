import {Switch, View} from 'react-native';

import {useColors} from '@/hooks/useColors';

import ListRow, {type ListRowProps} from './ListRow';
import Touchable from './Touchable';

interface Props extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** The whole row is the control; the switch only shows its state. */
export default function ToggleRow({
  value,
  onChange,
  isDisabled,
  accessibilityLabel,
  ...rowProps
}: Props) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel ?? rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden className="pointer-events-none">
            <Switch
              value={value}
              thumbColor={colors.white}
              trackColor={{false: colors.muted, true: colors.primary}}
            />
          </View>
        }
      />
    </Touchable>
  );
}
