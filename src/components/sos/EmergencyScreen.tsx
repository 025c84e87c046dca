import {useIsFocused, useNavigation} from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import FontScaleLimit from '@/components/FontScaleLimit';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';

interface Props {
  title: string;
  subtitle: ReactNode;
  footer: ReactNode;
}

/** The frame of an open SOS. Its content has no gutter, so that a map can span the width. */
export default function EmergencyScreen({
  title,
  subtitle,
  footer,
  children,
}: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-surface" style={{paddingBottom: insets.bottom}}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View className="bg-sos" style={{paddingTop: insets.top}}>
        <View className="flex-row gap-1 pb-5 pl-1 pr-5 pt-3">
          <IconButton
            icon={ChevronLeftIcon}
            color="white"
            label="Back"
            onPress={navigation.goBack}
          />
          <View className="flex-1 pt-1.5">
            <FontScaleLimit>
              <Text
                variant="title"
                aria-live="polite"
                numberOfLines={3}
                className="text-white">
                {title}
              </Text>
              <Text className="text-white">{subtitle}</Text>
            </FontScaleLimit>
          </View>
        </View>
      </View>
      <ScrollView>{children}</ScrollView>
      <View className="gap-2 px-5 py-3">
        <FontScaleLimit>{footer}</FontScaleLimit>
      </View>
    </View>
  );
}
