import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import type {Action} from './Banner';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message: string;
  action?: Action;
}

export default function EmptyState({icon, title, message, action}: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-5 py-10">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-primary-tint">
        <Icon icon={icon} color="primary" size={28} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {action && <Button {...action} isCompact className="mt-3 px-6" />}
    </View>
  );
}
