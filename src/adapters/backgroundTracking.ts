import {AppRegistry} from 'react-native';

import type {BackgroundTrackingService} from '@/services/location';

import NativePorchlight from '../../specs/NativePorchlight';

let finishTrackingTask = () => {};

/** In the background, Android runs timers only while a headless task is pending. */
export function registerHeadlessTasks(): void {
  // Each start of TrackingService adds a task, which replaces the previous one.
  AppRegistry.registerHeadlessTask('Tracking', () => () => {
    finishTrackingTask();
    return new Promise(resolve => {
      finishTrackingTask = resolve;
    });
  });
  // WatchCommandService ends this task with a timeout.
  AppRegistry.registerHeadlessTask(
    'WatchCommand',
    () => () => new Promise(() => {}),
  );
}

export const backgroundTracking: BackgroundTrackingService = {
  start: () => NativePorchlight.startTracking(),

  async stop() {
    finishTrackingTask();
    await NativePorchlight.stopTracking();
  },
};
