import {getDistance} from 'geolib';

import type {Coordinate, User} from '@/api/generated';

/** A point with the words that a user knows it by. */
export interface NamedPlace extends Coordinate {
  name: string;
  address?: string;
}

export const DRIVING_SPEED_MPS = 7;

const DISTANCE_RESOLUTION_M = 0.01;

export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  return getDistance(from, to, DISTANCE_RESOLUTION_M);
}

export function getHome({homeLat, homeLng}: User): Coordinate | null {
  return homeLat === null || homeLng === null
    ? null
    : {lat: homeLat, lng: homeLng};
}

export function isAtHome(user: User, point: Coordinate): boolean {
  const home = getHome(user);
  return home !== null && computeDistanceM(home, point) <= user.homeRadiusM;
}
