import type {Fix} from '@/services/location';

import {computeDistanceM, DRIVING_SPEED_MPS} from './geo';

export type Movement = 'driving' | 'moving' | 'stationary';

const DRIVING_END_DELAY_MS = 3 * 60_000;
// Longer than DRIVING_END_DELAY_MS, so that the server gets the ping that ends a drive.
const MOVING_END_DELAY_MS = 5 * 60_000;
const MIN_DISPLACEMENT_M = 50;

/**
 * Selects the ping interval and the GPS mode. One fast fix counts as driving, since the server
 * needs frequent pings to apply its own 60 s rule.
 */
export class MovementClassifier {
  private referenceFix: Fix | null = null;
  private lastFastAtMs = -Infinity;
  private lastMovedAtMs = -Infinity;

  classifyFix(fix: Fix): Movement {
    const isFast = (fix.speedMps ?? 0) > DRIVING_SPEED_MPS;
    const reference = this.referenceFix ?? fix;
    const hasMoved =
      isFast ||
      computeDistanceM(reference, fix) >
        Math.max(MIN_DISPLACEMENT_M, reference.accuracyM + fix.accuracyM);

    if (hasMoved || !this.referenceFix || fix.accuracyM < reference.accuracyM) {
      this.referenceFix = fix;
    }
    if (hasMoved) {
      this.lastMovedAtMs = fix.timestampMs;
    }
    if (isFast) {
      this.lastFastAtMs = fix.timestampMs;
    }

    if (fix.timestampMs - this.lastFastAtMs <= DRIVING_END_DELAY_MS) {
      return 'driving';
    }
    return fix.timestampMs - this.lastMovedAtMs <= MOVING_END_DELAY_MS
      ? 'moving'
      : 'stationary';
  }
}
