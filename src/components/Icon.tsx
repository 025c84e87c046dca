import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import type {ColorName} from '@/constants/theme';
import {useColors} from '@/hooks/useColors';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export default function Icon({icon: Glyph, color = 'text', size = 20}: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
