import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {type Tone, TONE_CLASSES} from '@/constants/tones';
import {mergeClasses} from '@/utils/mergeClasses';

import Icon from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
}

export default function IconTile({icon, tone = 'primary'}: Props) {
  return (
    <View
      className={mergeClasses(
        'size-10 items-center justify-center rounded-xl',
        TONE_CLASSES[tone].tint,
      )}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}
