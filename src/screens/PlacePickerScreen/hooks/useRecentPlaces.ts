import {useAtom} from 'jotai';

import {recentPlacesAtom} from '@/atoms/placePicker';
import type {NamedPlace} from '@/domain/geo';

const MAX_RECENT_PLACE_COUNT = 8;

export function useRecentPlaces() {
  const [places, setPlaces] = useAtom(recentPlacesAtom);

  function addPlace(place: NamedPlace) {
    const otherPlaces = places.filter(
      ({lat, lng}) => lat !== place.lat || lng !== place.lng,
    );
    setPlaces([place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT));
  }

  return {places, addPlace, clearPlaces: () => setPlaces([])};
}
