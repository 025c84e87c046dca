import {vars} from 'nativewind';
import {type PropsWithChildren, useMemo} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';

import {BRAND_COLORS, DARK_COLORS, LIGHT_COLORS} from '@/constants/theme';
import {ColorsProvider} from '@/hooks/useColors';

const LIGHT_THEME = {...LIGHT_COLORS, ...BRAND_COLORS};
const DARK_THEME = {...DARK_COLORS, ...BRAND_COLORS};

/** Sets the variables behind the color classes, so no screen needs a `dark:` variant. */
export default function ThemeProvider({children}: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? DARK_THEME : LIGHT_THEME;
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ColorsProvider value={colors}>{children}</ColorsProvider>
    </View>
  );
}
