import type {Coordinate, Place} from '@/api/generated';

import {computeDistanceM, type NamedPlace} from './geo';

export function toNamedPlace({name, address, lat, lng}: Place): NamedPlace {
  return {name, address: address || undefined, lat, lng};
}

/** Returns the smallest of the places that contain `fix` and are larger than its uncertainty. */
export function findContainingPlace(
  places: Place[],
  fix: Coordinate & {accuracyM?: number},
): Place | undefined {
  return places
    .filter(
      place =>
        Math.max(computeDistanceM(place, fix), fix.accuracyM ?? 0) <=
        place.radiusM,
    )
    .sort((first, second) => first.radiusM - second.radiusM)[0];
}
