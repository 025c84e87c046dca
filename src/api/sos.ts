import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import type {SosContacts, SosEvent} from './generated';
import {refetchResource, TRANSIENT_QUERY_OPTIONS} from './queryCache';

/** The open events: the user's own, and those of people who have the user as a contact. */
export function createSosEventsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['sos', 'open'],
    queryFn: async ({signal}) => (await api.get('/sos', {signal})).events,
    gcTime: Infinity,
  });
}

/** One event, which may have ended. */
export function createSosEventQuery({api}: Session, id: string) {
  return queryOptions({
    queryKey: ['sos', id],
    queryFn: ({signal}) => api.get('/sos/{id}', {path: {id}, signal}),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function createSosContactsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['sosContacts'],
    queryFn: ({signal}) => api.get('/sos/contacts', {signal}),
    gcTime: Infinity,
  });
}

export function setSosContacts(session: Session, contacts: SosContacts): void {
  const {queryKey} = createSosContactsQuery(session);
  session.queryClient.setQueryData(queryKey, contacts);
}

/** Shows `event` at once. Frames and responses can arrive out of order, so it also refetches. */
export function applySosEvent(session: Session, event: SosEvent): void {
  const {queryClient} = session;
  queryClient.setQueryData(
    createSosEventsQuery(session).queryKey,
    (events = []) => {
      const otherEvents = events.filter(other => other.id !== event.id);
      return event.endedAt ? otherEvents : [event, ...otherEvents];
    },
  );
  queryClient.setQueryData(
    createSosEventQuery(session, event.id).queryKey,
    event,
  );
  void refetchResource(queryClient, 'sos');
}
