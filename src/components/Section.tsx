import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import Text from './Text';

interface Props {
  title: string;
  description?: string;
}

export default function Section({
  title,
  description,
  children,
}: PropsWithChildren<Props>) {
  return (
    <View className="gap-1">
      <Text variant="heading">{title}</Text>
      {description ? (
        <Text variant="caption" className="mb-1">
          {description}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
