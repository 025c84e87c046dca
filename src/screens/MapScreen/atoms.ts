import {atom} from 'jotai';

import type {Coordinate, RoadCamera} from '@/api/generated';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import type {NamedPlace} from '@/domain/geo';
import type {MapViewport} from '@/services/map';

export const STREET_ZOOM = 15;

export type MapSelection =
  | {kind: 'member'; userId: string}
  | {kind: 'group'; userIds: string[]}
  | {kind: 'place'; place: NamedPlace}
  | {kind: 'camera'; camera: RoadCamera}
  | {kind: 'layers'};

export type MapFocus =
  | {kind: 'everyone'}
  | {kind: 'member'; userId: string}
  | {kind: 'point'; point: Coordinate; zoom: number};

export const mapLayersAtom = createPersistedAtom('mapLayers', {
  crime: false,
  storms: true,
  cameras: false,
});

export const viewportAtom = atom<MapViewport | null>(null);

export const zoomLevelAtom = atom(get =>
  Math.round(get(viewportAtom)?.zoom ?? STREET_ZOOM),
);

/** What the map keeps in view. Null once the user has moved it. */
export const focusAtom = atom<MapFocus | null>({kind: 'everyone'});

const selectionValueAtom = atom<MapSelection | null>(null);

/** Selects the open sheet. A member or a place also becomes the focus. */
export const selectionAtom = atom(
  get => get(selectionValueAtom),
  (_get, set, selection: MapSelection | null) => {
    set(selectionValueAtom, selection);
    if (selection?.kind === 'member') {
      set(focusAtom, selection);
    } else if (selection?.kind === 'place') {
      set(focusAtom, {
        kind: 'point',
        point: selection.place,
        zoom: STREET_ZOOM,
      });
    }
  },
);
