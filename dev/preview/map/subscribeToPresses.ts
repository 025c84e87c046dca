import type L from 'leaflet';

import type {Coordinate} from '@/api/generated';

const LONG_PRESS_DURATION_MS = 500;

/** Leaflet has no long press for a mouse, so this times one and drops the click that ends it. */
export function subscribeToPresses(
  map: L.Map,
  onPress: () => void,
  onLongPress: (point: Coordinate) => void,
) {
  let timer: number | undefined;
  let isLongPress = false;

  map.on('mousedown', ({latlng: {lat, lng}}) => {
    isLongPress = false;
    timer = window.setTimeout(() => {
      isLongPress = true;
      onLongPress({lat, lng});
    }, LONG_PRESS_DURATION_MS);
  });
  map.on('mouseup mouseout dragstart unload', () => clearTimeout(timer));
  map.on('click', () => {
    if (!isLongPress) {
      onPress();
    }
  });
}
