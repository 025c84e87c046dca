import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import Icon from './Icon';
import Text from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Opens a screen that asks for a decision. */
export default function Introduction({icon, title, message}: Props) {
  return (
    <View className="items-center gap-2">
      <View className="mb-2 size-20 items-center justify-center rounded-3xl bg-navy">
        <Icon icon={icon} color="amber" size={36} />
      </View>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
    </View>
  );
}
