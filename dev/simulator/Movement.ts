import {
  computeDestinationPoint,
  getDistance,
  getGreatCircleBearing,
} from 'geolib';

import type {Coordinate} from '@/api/generated';

import type {FakeGeolocation} from '../fakes/location';

const STEP_INTERVAL_MS = 1000;
const DISTANCE_ACCURACY_M = 0.01;

/** Moves the fake receiver, with one fix per second. */
export class Movement {
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private geolocation: FakeGeolocation) {}

  /** Ends the current trip, if any, and rests at `point`. */
  jumpTo({lat, lng}: Coordinate) {
    clearInterval(this.timer);
    this.geolocation.setPosition({lat, lng});
  }

  stop() {
    if (this.geolocation.position) {
      this.jumpTo(this.geolocation.position);
    }
  }

  /** Starts at the first point of `path` and comes to rest at its last. */
  followPath([start, ...waypoints]: Coordinate[], speedMps: number) {
    if (!start) {
      throw new Error('path has no points');
    }
    clearInterval(this.timer);
    let position = start;
    this.timer = setInterval(() => {
      let remainingM = (speedMps * STEP_INTERVAL_MS) / 1000;
      for (let next = waypoints[0]; next; next = waypoints[0]) {
        const distanceM = getDistance(position, next, DISTANCE_ACCURACY_M);
        if (distanceM > remainingM) {
          const heading = getGreatCircleBearing(position, next);
          const point = computeDestinationPoint(position, remainingM, heading);
          position = {lat: point.latitude, lng: point.longitude};
          this.geolocation.setPosition({...position, speedMps, heading});
          return;
        }
        remainingM -= distanceM;
        position = next;
        waypoints.shift();
      }
      this.jumpTo(position);
    }, STEP_INTERVAL_MS);
  }
}
