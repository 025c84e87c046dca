import {useQuery} from '@tanstack/react-query';

import type {Place} from '@/api/generated';
import {createPlacesQuery} from '@/api/places';
import {useSession} from '@/runtime/SessionProvider';

import {useHasFeature} from './useCurrentUser';

const NO_PLACES: Place[] = [];

/** The Spots that the user can see. Empty until they load, and on a plan without Spots. */
export function usePlaces(): Place[] {
  const hasSpots = useHasFeature('spots');
  const query = createPlacesQuery(useSession());
  const {data} = useQuery({...query, enabled: hasSpots, staleTime: Infinity});
  return hasSpots && data ? data : NO_PLACES;
}
