import type {ReactNode} from 'react';

import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {FLOATING_SHADOW} from '@/constants/theme';

interface Props {
  label: string;
  leading: ReactNode;
  onPress(): void;
  accessibilityLabel?: string;
}

/** A pill that floats over the map. */
export default function MapChip({
  label,
  leading,
  onPress,
  accessibilityLabel = label,
}: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={FLOATING_SHADOW}
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-full bg-surface pl-3 pr-4">
      {leading}
      <Text className="shrink font-semibold text-sm">{label}</Text>
    </Touchable>
  );
}
