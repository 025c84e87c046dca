import type {Coordinate, Place} from '@/api/generated';

import {computeDistanceM, type NamedPlace} from './geo';

export function toNamedPlace({name, address, lat, lng}: Place): NamedPlace {
  return {name, address: address || undefined, lat, lng};
}

/** Returns the smallest of the places that contain `point`. */
export function findContainingPlace(
  places: Place[],
  point: Coordinate,
): Place | undefined {
  return places
    .filter(place => computeDistanceM(place, point) <= place.radiusM)
    .sort((first, second) => first.radiusM - second.radiusM)[0];
}
