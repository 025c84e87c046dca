import {atom} from 'jotai';

/** The deep link of a visible screen whose notifications would repeat what it shows. */
export const mutedNotificationUrlAtom = atom<string | null>(null);
