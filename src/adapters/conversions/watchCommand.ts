import {isMatching, P} from 'ts-pattern';

import type {WatchCommand} from '@/services/companion';

const HEADER = {id: P.string, userId: P.string, createdAtMs: P.number};
const COMMAND = P.union(
  {...HEADER, type: 'sendSos'},
  {...HEADER, type: 'confirmCheckIn', checkInId: P.string},
);

/** Returns null for a command that this version does not know, since the watch app updates separately. */
export function parseWatchCommand(json: string): WatchCommand | null {
  try {
    const value: unknown = JSON.parse(json);
    return isMatching(COMMAND, value) ? value : null;
  } catch {
    return null;
  }
}
