import {atom} from 'jotai';

import type {Fix} from '@/services/location';

/** Written by the location reporter, also while sharing is paused. */
export const latestFixAtom = atom<Fix | null>(null);

/** While true, the reporter uploads a ping every 10 s, paused or not. */
export const isSosActiveAtom = atom(false);
