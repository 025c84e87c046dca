import type {LucideIcon} from 'lucide-react-native';
import {ScrollView, View} from 'react-native';

import {useIsTextLarge} from '@/hooks/useFontScale';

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

/** Scrolls where its parent does not, because the keyboard or large text can leave too little room. */
export default function EmptyState({icon, title, message, action}: Props) {
  const isTextLarge = useIsTextLarge();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-5 py-10">
      {!isTextLarge && (
        <View className="mb-2 size-16 items-center justify-center rounded-full bg-primary-tint">
          <Icon icon={icon} color="primary" size={28} />
        </View>
      )}
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {action && <Button {...action} isCompact className="mt-3 px-6" />}
    </ScrollView>
  );
}
