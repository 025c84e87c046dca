import polyline from '@mapbox/polyline';

import type {Coordinate} from '@/api/generated';

export function decodePolyline(encoded: string): Coordinate[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({lat, lng}));
}
