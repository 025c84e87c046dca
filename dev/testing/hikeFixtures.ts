import {act} from '@testing-library/react-native';

import type {Hike, HikePoint} from '@/api/generated';

import type {FakePosition} from '../fakes/location';
import {HOME, START_TIME} from './fixtures';
import {SosTestPhone} from './sosFixtures';
import {advanceTime} from './TestPhone';

const METERS_PER_DEGREE = 111_319.5;
// The recorder keeps every third fix, 12 m apart.
const FIX_SPACING_M = 4;

export function getTrailPosition(northM: number) {
  return {lat: HOME.lat + northM / METERS_PER_DEGREE, lng: HOME.lng};
}

export function createTrailPoint(
  northM: number,
  altitudeM: number | null = null,
): HikePoint {
  return {...getTrailPosition(northM), altitudeM, elapsedS: northM};
}

export function createTestHike(overrides: Partial<Hike> = {}): Hike {
  return {
    name: 'Cypress Loop',
    startedAt: START_TIME,
    durationS: 3600,
    distanceM: 3219,
    elevationGainM: 30.48,
    points: [createTrailPoint(0, 10), createTrailPoint(20, 12)],
    ...overrides,
  };
}

/** A phone whose API accepts hikes and check-ins. */
export class HikeTestPhone extends SosTestPhone {
  constructor(...options: ConstructorParameters<typeof SosTestPhone>) {
    super(...options);
    this.api.respond('GET /hikes', {hikes: []});
    this.api.respond('PUT /hikes/{id}');
    this.api.respond('DELETE /hikes/{id}');
  }

  /** Delivers exactly one fix, and lets a second pass without a signal. */
  async receiveFix(northM: number, fields?: Partial<FakePosition>) {
    const {geolocation} = this.services;
    act(() => {
      geolocation.setPosition({...getTrailPosition(northM), ...fields});
      geolocation.setPosition(null);
    });
    await advanceTime(1000);
  }

  async walkNorth(fromM: number, toM: number) {
    for (let northM = fromM; northM <= toM; northM += FIX_SPACING_M) {
      await this.receiveFix(northM);
    }
  }
}
