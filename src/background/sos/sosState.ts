import type {SosEvent} from '@/api/generated';
import {observeQuery} from '@/api/queryCache';
import {
  applySosEvent,
  createSosContactsQuery,
  createSosEventsQuery,
} from '@/api/sos';
import {isSosActiveAtom} from '@/atoms/location';
import {
  incomingSosEventsAtom,
  ownSosAtom,
  ownSosEventAtom,
  unreachedNoticeAtom,
  unsentSosItemsAtom,
} from '@/atoms/sos';
import type {Session, SessionTask} from '@/runtime/Session';
import {combineSubscriptions, type Unsubscribe} from '@/utils/Emitter';
import {observeAtom} from '@/utils/observeAtom';

import {displayNotification} from './displayNotification';
import {SOS_QUEUE, SOS_URL} from './sosActions';

/** Keeps the SOS atoms current, and the contacts cached for the SMS fallback. */
export const synchronizeSos: SessionTask = session => {
  const {outbox, queryClient, realtime, store, userId} = session;
  const queue = outbox.getQueue(SOS_QUEUE);
  const eventsQuery = createSosEventsQuery(session);
  const selectIncoming = (events: SosEvent[]) =>
    events.filter(event => event.userId !== userId);
  const updateItems = () => store.set(unsentSosItemsAtom, queue.getItems());

  updateItems();
  // The restored cache can be older than the saved event.
  queryClient.setQueryData(
    eventsQuery.queryKey,
    (events = []) =>
      selectIncoming(events).concat(store.get(ownSosEventAtom) ?? []),
    {updatedAt: queryClient.getQueryState(eventsQuery.queryKey)?.dataUpdatedAt},
  );

  return combineSubscriptions(
    queue.changes.subscribe(updateItems),
    realtime.subscribe('sos:update', ({data}) => applySosEvent(session, data)),
    observeQuery(queryClient, createSosContactsQuery(session)),
    observeQuery(queryClient, eventsQuery, events => {
      const ownEvent = events.find(event => event.userId === userId);
      store.set(ownSosEventAtom, ownEvent ?? null);
      store.set(incomingSosEventsAtom, selectIncoming(events));
    }),
    observeAtom(store, ownSosAtom, ownSos =>
      store.set(isSosActiveAtom, ownSos !== null),
    ),
  );
};

/** An SOS can start on the watch or the server, and it overrides a pause, so the user is told. */
export const announceOwnSos: SessionTask = session =>
  observeAtom(session.store, isSosActiveAtom, isActive =>
    isActive ? showActiveSos(session) : undefined,
  );

/** The sender may have put the phone away, believing that everyone was alerted. */
export const announceUnreachedContacts: SessionTask = session =>
  observeAtom(session.store, unreachedNoticeAtom, title =>
    title && !session.services.appState.isForeground()
      ? displayNotification(session, {
          id: 'unreachedContacts',
          channel: 'warnings',
          title,
          body: 'Open Porchlight to text or call them.',
          data: {url: SOS_URL},
        })
      : undefined,
  );

function showActiveSos(session: Session): Unsubscribe | undefined {
  session.openLink(SOS_URL);
  if (session.services.appState.isForeground()) {
    return undefined;
  }
  return displayNotification(session, {
    id: 'ownSos',
    channel: 'updates',
    title: 'Your SOS is active',
    body: "Open Porchlight to see who's responding or to stop it.",
    data: {url: SOS_URL},
  });
}
