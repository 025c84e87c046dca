import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import type {PlaceFields} from './generated';

export function createPlacesQuery({api}: Session) {
  return queryOptions({
    queryKey: ['places'],
    queryFn: async ({signal}) => (await api.get('/places', {signal})).places,
  });
}

export async function savePlace(
  session: Session,
  id: string,
  body: PlaceFields,
) {
  const {places} = await session.api.put('/places/{id}', {path: {id}, body});
  session.queryClient.setQueryData(createPlacesQuery(session).queryKey, places);
}

export async function deletePlace(session: Session, id: string) {
  await session.api.delete('/places/{id}', {path: {id}});
  session.queryClient.setQueryData(
    createPlacesQuery(session).queryKey,
    places => places?.filter(place => place.id !== id),
  );
}
