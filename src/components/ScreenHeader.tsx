import {useNavigation} from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useIsTextLarge} from '@/hooks/useFontScale';
import {mergeClasses} from '@/utils/mergeClasses';

import IconButton from './IconButton';
import Text from './Text';

interface Props {
  title: string;
  isTab: boolean;
  trailing?: ReactNode;
}

export default function ScreenHeader({title, isTab, trailing}: Props) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const hasBackButton = !isTab && navigation.canGoBack();
  return (
    <View
      className={mergeClasses(
        'min-h-14 flex-row items-center gap-1 pr-3',
        hasBackButton ? 'pl-1' : 'pl-5',
      )}>
      {hasBackButton && (
        <IconButton
          icon={ChevronLeftIcon}
          label="Back"
          onPress={navigation.goBack}
        />
      )}
      <Text
        variant="title"
        numberOfLines={isTextLarge ? 2 : 1}
        className={mergeClasses('flex-1', !isTab && 'font-semibold text-xl')}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}
