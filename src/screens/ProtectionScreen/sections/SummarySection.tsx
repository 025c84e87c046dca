import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import {TONE_CLASSES} from '@/constants/tones';
import {mergeClasses} from '@/utils/mergeClasses';

interface Props {
  enabledCount: number;
  totalCount: number;
}

export default function SummarySection({enabledCount, totalCount}: Props) {
  const isComplete = enabledCount === totalCount;
  const tone = isComplete ? 'low' : 'moderate';
  return (
    <View
      aria-live="polite"
      className={mergeClasses(
        'flex-row items-center gap-4 rounded-xl p-4',
        TONE_CLASSES[tone].tint,
      )}>
      <Icon
        icon={isComplete ? ShieldCheckIcon : ShieldAlertIcon}
        color={tone}
        size={36}
      />
      <View className="flex-1">
        <Text variant="heading" className={TONE_CLASSES[tone].text}>
          {isComplete
            ? 'Everything is on'
            : `${enabledCount} of ${totalCount} on`}
        </Text>
        <Text className="text-sm">
          {isComplete
            ? 'Porchlight can work with this phone in your pocket.'
            : 'Turn on the rest, so that help can reach you.'}
        </Text>
      </View>
    </View>
  );
}
