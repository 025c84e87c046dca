import {queryOptions, replaceEqualDeep} from '@tanstack/react-query';

import {getCurrentUser} from '@/api/currentUser';
import {observeQuery} from '@/api/queryCache';
import {hasPendingCheckInAtom, latestFixAtom} from '@/atoms/location';
import {pendingCheckInsAtom, safetyTimerAtom} from '@/atoms/sos';
import {classifyHomePresence, mergeCheckIns} from '@/domain/checkIn';
import type {SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';
import {observeAtom} from '@/utils/observeAtom';

import {CHECK_IN_QUEUE, confirmCheckIn, updateCheckIn} from './checkInActions';
import {displayNotification} from './displayNotification';

export const synchronizeCheckIns: SessionTask = session => {
  const {api, outbox, queryClient, store} = session;
  // Only a fresh response may remove a check-in, and each one is applied, even if it is unchanged.
  const query = queryOptions({
    queryKey: ['checkIns'],
    queryFn: ({signal}) => api.get('/check-ins', {signal}),
    structuralSharing: false,
    meta: {isPersisted: false},
  });

  return combineSubscriptions(
    observeQuery(queryClient, query, ({checkIns}) => {
      const unsentItems = outbox.getQueue(CHECK_IN_QUEUE).getItems();
      const unsentIds = unsentItems.map(item => item.payload.id);
      store.set(pendingCheckInsAtom, current =>
        replaceEqualDeep(current, mergeCheckIns(current, checkIns, unsentIds)),
      );
    }),
    observeAtom(store, pendingCheckInsAtom, checkIns =>
      store.set(hasPendingCheckInAtom, checkIns.length > 0),
    ),
  );
};

/** A timer that starts at Home keeps running until this phone has left and returned. */
export const confirmTimerAtHome: SessionTask = session =>
  observeAtom(session.store, latestFixAtom, fix => {
    const timer = session.store.get(safetyTimerAtom);
    if (!fix || !timer) {
      return;
    }
    const presence = classifyHomePresence(getCurrentUser(session), fix);
    if (presence === 'away' && !timer.hasLeftHome) {
      updateCheckIn(session, timer.id, {hasLeftHome: true});
    } else if (presence === 'home' && timer.hasLeftHome) {
      confirmCheckIn(session, timer.id);
      displayNotification(session, {
        id: 'timerEndedAtHome',
        channel: 'updates',
        title: 'Welcome home',
        body: 'Your safety timer has ended.',
        data: {url: 'porchlight://safety-timer'},
      });
    }
  });
