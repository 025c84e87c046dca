import type {LucideIcon} from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '@/constants/tones';
import {useIsTextLarge} from '@/hooks/useFontScale';
import {mergeClasses} from '@/utils/mergeClasses';

import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Drawn in a tile of `tone`, unless the text is large. `leading` takes anything else, such as an Avatar. */
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`: screen readers cannot reach nested controls. */
  trailing?: ReactNode;
  onPress?(): void;
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {icon ? !isTextLarge && <IconTile icon={icon} tone={tone} /> : leading}
      <View
        className={mergeClasses(
          'flex-1 flex-row items-center gap-x-3 gap-y-1',
          isTextLarge && 'flex-wrap',
        )}>
        <View className={isTextLarge ? 'w-full' : 'flex-1'}>
          <Text variant="label">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES}>
      {content}
      <Icon icon={ChevronRightIcon} color="muted" />
    </Touchable>
  );
}
