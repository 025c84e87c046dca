import type {MapStyleElement} from 'react-native-maps';

import {DARK_COLORS, LIGHT_COLORS} from '@/constants/theme';

/** Mutes the base map, so that pins, routes and warnings stand out. */
function createMapStyle(
  colors: typeof LIGHT_COLORS,
  roadColor: string,
): MapStyleElement[] {
  const createRule = (
    featureType: string,
    elementType: string,
    color: string,
  ) => ({featureType, elementType, stylers: [{color}]});
  return [
    createRule('all', 'geometry', colors.fill),
    createRule('all', 'labels.text.fill', colors.muted),
    createRule('all', 'labels.text.stroke', colors.surface),
    createRule('poi.park', 'geometry', colors['low-tint']),
    createRule('water', 'geometry', colors['primary-tint']),
    createRule('road', 'geometry.fill', roadColor),
    createRule('road', 'geometry.stroke', colors.border),
    {
      featureType: 'poi',
      elementType: 'labels.icon',
      stylers: [{visibility: 'off'}],
    },
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle(
  LIGHT_COLORS,
  LIGHT_COLORS.surface,
);
export const DARK_MAP_STYLE = createMapStyle(DARK_COLORS, DARK_COLORS.border);
