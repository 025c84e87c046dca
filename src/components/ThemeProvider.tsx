import {vars} from 'nativewind';
import {type PropsWithChildren, useMemo} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';

import {useColors} from '@/hooks/useColors';

/** Sets the variables behind the color classes, so no screen needs a `dark:` variant. */
export default function ThemeProvider({children}: PropsWithChildren) {
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}
