import type {AppStateStatus} from 'react-native';

/** `level` is a fraction, or -1 when unknown. */
export function toBatteryPercent(level: number): number | null {
  return level < 0 ? null : Math.round(level * 100);
}

/** iOS is `inactive` under a system prompt or the notification center, where an alert is hidden. */
export function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active';
}
