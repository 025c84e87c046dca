const {BRAND_COLORS, FONTS, LIGHT_COLORS} = require('./src/constants/theme');

// ThemeProvider sets the variables to the light or the dark values.
const themeColors = Object.fromEntries(
  Object.keys(LIGHT_COLORS).map(name => [name, `var(--${name})`]),
);

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.*'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android selects a bundled font by family name, so each weight is a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {...themeColors, ...BRAND_COLORS, transparent: 'transparent'},
    fontFamily: FONTS,
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '24px'],
      lg: ['18px', '26px'],
      xl: ['20px', '28px'],
      '2xl': ['24px', '32px'],
      '6xl': ['60px', '68px'],
    },
    borderRadius: {
      none: '0px',
      md: '6px',
      lg: '8px',
      xl: '12px',
      '3xl': '20px',
      full: '9999px',
    },
  },
};
