import {latestFixAtom} from '@/atoms/location';
import {crashCheckInAtom, isAccelerometerMissingAtom} from '@/atoms/sos';
import {
  detectCrash,
  type Impact,
  isDroppedPhone,
  SPEED_WINDOW_MS,
  type SpeedReading,
} from '@/domain/detectCrash';
import {DRIVING_SPEED_MPS} from '@/domain/geo';
import type {SessionTask} from '@/runtime/Session';
import type {AccelerationSample} from '@/services/sensors';
import {combineSubscriptions, type Unsubscribe} from '@/utils/Emitter';
import {observeAtom} from '@/utils/observeAtom';

import {confirmCheckIn, startCheckIn} from './checkInActions';

const CRASH_TIMEOUT_S = 60;
// 2 s at the requested rate, and still a whole free fall at 500 Hz.
const MAX_SAMPLE_COUNT = 200;
// One impact spans several samples, and a dropped phone bounces.
const IMPACT_DURATION_MS = 1000;

/** Samples the accelerometer at driving speed and opens a check-in for each impact. */
export const monitorCrashes: SessionTask = session => {
  const {services, store} = session;
  const samples: AccelerationSample[] = [];
  let speeds: SpeedReading[] = [];
  let lastImpact: Impact | null = null;
  let unsubscribeFromSensor: Unsubscribe | undefined;
  let samplingTimer: ReturnType<typeof setTimeout> | undefined;

  function handleSpeed(speedMps: number) {
    const nowMs = Date.now();
    speeds = speeds
      .filter(({timestampMs}) => nowMs - timestampMs < CRASH_TIMEOUT_S * 1000)
      .concat({speedMps, timestampMs: nowMs});
    if (speedMps > DRIVING_SPEED_MPS) {
      extendSampling();
    }
    const checkIn = store.get(crashCheckInAtom);
    if (checkIn && lastImpact && isDroppedPhone(lastImpact, speeds)) {
      confirmCheckIn(session, checkIn.id);
    }
  }

  function handleSample(sample: AccelerationSample) {
    if (samples.push(sample) > MAX_SAMPLE_COUNT) {
      samples.shift();
    }
    const impact = detectCrash(samples, speeds, Date.now());
    const previousAtMs = lastImpact?.atMs ?? -Infinity;
    if (impact && Math.abs(impact.atMs - previousAtMs) > IMPACT_DURATION_MS) {
      handleImpact(impact);
    }
  }

  function handleImpact(impact: Impact) {
    if (store.get(crashCheckInAtom)) {
      // The prompt can close itself only if each of its impacts was a drop.
      const isDrop = impact.isDrop && lastImpact?.isDrop === true;
      lastImpact = {...impact, isDrop};
    } else {
      lastImpact = impact;
      startCheckIn(session, {kind: 'crash', timeoutS: CRASH_TIMEOUT_S});
    }
  }

  function extendSampling() {
    clearTimeout(samplingTimer);
    samplingTimer = setTimeout(stopSampling, SPEED_WINDOW_MS);
    unsubscribeFromSensor ??= services.accelerometer.subscribe(
      handleSample,
      () => store.set(isAccelerometerMissingAtom, true),
    );
  }

  function stopSampling() {
    clearTimeout(samplingTimer);
    unsubscribeFromSensor?.();
    unsubscribeFromSensor = undefined;
  }

  return combineSubscriptions(
    observeAtom(store, latestFixAtom, fix => {
      if (fix && fix.speedMps !== null) {
        handleSpeed(fix.speedMps);
      }
    }),
    stopSampling,
  );
};
