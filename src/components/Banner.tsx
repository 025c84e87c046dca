import type {LucideIcon} from 'lucide-react-native';
import InfoIcon from 'lucide-react-native/icons/info';
import {View} from 'react-native';

import {type Tone, TONE_CLASSES} from '@/constants/tones';
import {useIsTextLarge} from '@/hooks/useFontScale';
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
  const isTextLarge = useIsTextLarge();
  return (
    <View
      aria-live="polite"
      className={mergeClasses(
        'min-h-11 flex-row items-center gap-x-3 rounded-xl px-3.5',
        isTextLarge && 'flex-wrap',
        tint,
      )}>
      {!isTextLarge && <Icon icon={icon} color={tone} />}
      <Text
        className={mergeClasses(
          'py-3 font-semibold text-sm',
          isTextLarge ? 'shrink grow' : 'flex-1',
          text,
        )}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className={mergeClasses(
            'min-h-11 min-w-11 shrink justify-center py-2',
            !isTextLarge && 'max-w-[45%]',
          )}>
          <Text
            className={mergeClasses(
              'font-semibold text-sm text-primary',
              !isTextLarge && 'text-right',
            )}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
