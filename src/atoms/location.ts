import {atom} from 'jotai';

import type {Movement} from '@/domain/movement';
import type {Fix} from '@/services/location';

/** Every fix of the one watcher, also while sharing is paused. */
export const latestFixAtom = atom<Fix | null>(null);

export const movementAtom = atom<Movement>('stationary');

/** Unlike the profile's `paused`, it includes a change that has not reached the server. */
export const isPausedAtom = atom(false);

/** While true, the reporter uploads a ping every 10 s, paused or not. */
export const isSosActiveAtom = atom(false);

/** While true, a pause does not stop pings, so that a missed check-in has a position. */
export const hasPendingCheckInAtom = atom(false);

/** The server refused the latest pings as dated in the future. */
export const isClockAheadAtom = atom(false);

/** Changed by `requestPreciseFixes`. */
export const preciseFixRequestCountAtom = atom(0);
