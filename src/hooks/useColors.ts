import {useColorScheme} from 'react-native';

import {
  BRAND_COLORS,
  DARK_COLORS,
  LIGHT_COLORS,
  type ThemeColors,
} from '@/constants/theme';

const LIGHT_THEME = {...LIGHT_COLORS, ...BRAND_COLORS};
const DARK_THEME = {...DARK_COLORS, ...BRAND_COLORS};

/** For props that take no class name, such as those of SVG and map shapes. */
export function useColors(): ThemeColors {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
