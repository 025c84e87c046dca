import {atom} from 'jotai';

import type {Coordinate} from '@/api/generated';
import type {NamedPlace} from '@/domain/geo';

import {createPersistedAtom} from './createPersistedAtom';

export interface PlacePickerOptions {
  title: string;
  /** Where the pin starts. Defaults to the user's position, then Home. */
  initialPoint?: Coordinate | null;
  isHomeHidden?: boolean;
}

/** The caller that awaits the picker. Route parameters cannot hold a function. */
export const placeRequestAtom = atom<{
  resolve(place: NamedPlace | null): void;
} | null>(null);

/** Most recent first. They stay on the phone. */
export const recentPlacesAtom = createPersistedAtom<NamedPlace[]>(
  'recentPlaces',
  [],
);
