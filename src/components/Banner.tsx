import type {LucideIcon} from 'lucide-react-native';
import InfoIcon from 'lucide-react-native/icons/info';
import {View} from 'react-native';

import {type Tone, TONE_CLASSES} from '@/constants/tones';
import {mergeClasses} from '@/utils/mergeClasses';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

export default function Banner({
  message,
  tone = 'primary',
  icon = InfoIcon,
  action,
}: Props) {
  const {text, tint} = TONE_CLASSES[tone];
  return (
    <View
      aria-live="polite"
      className={mergeClasses(
        'min-h-11 flex-row items-center gap-3 rounded-xl px-3.5',
        tint,
      )}>
      <Icon icon={icon} color={tone} />
      <Text className={mergeClasses('flex-1 py-3 font-semibold text-sm', text)}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[45%] justify-center py-2">
          <Text className="text-right font-semibold text-sm text-primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
