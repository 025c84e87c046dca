// The one token file. Tailwind, navigation, SVG and the map all read it.

export const LIGHT_COLORS = {
  surface: '#FFFFFF',
  fill: '#F4F6F9',
  border: '#E2E5EB',
  text: '#15181F',
  muted: '#586070',
  primary: '#1A56DB',
  'primary-tint': '#EAF1FF',
  low: '#0B7049',
  'low-tint': '#E3F6EC',
  moderate: '#7D5A00',
  'moderate-tint': '#FFF4D1',
  elevated: '#A8430A',
  'elevated-tint': '#FFEBDD',
  danger: '#C8102E',
  'danger-tint': '#FDECEE',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  surface: '#0F131C',
  fill: '#1A1F2B',
  border: '#2B3242',
  text: '#F2F4F8',
  muted: '#A3ACBD',
  primary: '#7FA9FF',
  'primary-tint': '#1B2A4D',
  low: '#5FD6A0',
  'low-tint': '#123326',
  moderate: '#F2CB5B',
  'moderate-tint': '#382E0F',
  elevated: '#FFA36B',
  'elevated-tint': '#402212',
  danger: '#FF8593',
  'danger-tint': '#401821',
};

/** The same in light and dark. White text has a contrast above 5:1 on `sos` and `navy`. */
export const BRAND_COLORS = {
  amber: '#FFB938',
  navy: '#12204A',
  sos: '#C8102E',
  white: '#FFFFFF',
};

export type ThemeColors = typeof LIGHT_COLORS & typeof BRAND_COLORS;
export type ColorName = keyof ThemeColors;

/** Backgrounds for a white initial, one per seat in a circle. */
export const AVATAR_COLORS = [
  '#1A56DB',
  '#7A3BCB',
  '#0B7671',
  '#B0421A',
  '#B02A72',
] as const;

/** The crime map's levels, fewest reports first. Opacity rises too, so they differ without hue. */
export const HEAT_COLORS = [
  '#F2CB5B2E',
  '#F7A83E3D',
  '#F0772F47',
  '#E0402B52',
  '#C8102E66',
] as const;

export const FONTS = {
  normal: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

/** For controls and cards that float over the map. */
export const FLOATING_SHADOW = {boxShadow: '0 2px 8px rgba(15, 19, 28, 0.18)'};
