import type {UserNotification} from '@/api/generated';
import {mutedNotificationUrlAtom} from '@/atoms/notifications';
import {incomingSosEventsAtom} from '@/atoms/sos';
import {formatSosHeadline, getAlertKey, isResponding} from '@/domain/sos';
import type {Session, SessionTask} from '@/runtime/Session';
import type {
  NotificationChannel,
  NotificationPress,
} from '@/services/notifications';
import {observeAtom} from '@/utils/observeAtom';

import {confirmCheckIn} from './checkInActions';
import {displayNotification} from './displayNotification';
import {acknowledgeSos, SOS_URL} from './sosActions';

const MAX_REMEMBERED_IDS = 100;

/** Shows each `notification:new` frame once, although the server repeats it with each retry. */
export const displayServerNotifications: SessionTask = session => {
  let displayedIds: string[] = [];
  return session.realtime.subscribe('notification:new', ({data}) => {
    if (!displayedIds.includes(data.id)) {
      displayedIds = [...displayedIds, data.id].slice(-MAX_REMEMBERED_IDS);
      displayUnlessVisible(session, data);
    }
  });
};

/** Frames are lost while the socket is closed, so an SOS that a refetch finds is announced too. */
export const announceIncomingSos: SessionTask = session => {
  const announcedKeys = new Set<string>();
  return observeAtom(session.store, incomingSosEventsAtom, events => {
    for (const event of events) {
      const key = getAlertKey(event);
      if (!announcedKeys.has(key) && !isResponding(event, session.userId)) {
        announcedKeys.add(key);
        displayUnlessVisible(session, {
          id: event.id,
          title: formatSosHeadline(event),
          body: 'Open Porchlight to see more and respond.',
          data: {
            type: 'sos',
            alarm: 'true',
            sosId: event.id,
            url: `${SOS_URL}/${event.id}`,
          },
        });
      }
    }
  });
};

export const handleNotificationPresses: SessionTask = session =>
  session.services.notifications.subscribeToPresses(press =>
    handlePress(session, press),
  );

/** Each connection tries again, until the server has the current token. */
export const registerPushToken: SessionTask = ({api, realtime, services}) => {
  let registeredToken: string | null = null;
  async function uploadToken() {
    const token = await services.notifications.getPushToken();
    if (token && token !== registeredToken) {
      const {platform} = services.device;
      await api.put('/me/push-device', {body: {platform, token}});
      registeredToken = token;
    }
  }
  return realtime.connections.subscribe(
    () => void uploadToken().catch(console.warn),
  );
};

export function displayUnlessVisible(
  session: Session,
  notification: UserNotification,
): void {
  const {id, data} = notification;
  const isSosAlert = data.type === 'sos';
  const isMuted = data.url === session.store.get(mutedNotificationUrlAtom);
  if (session.services.appState.isForeground() && (isSosAlert || isMuted)) {
    return;
  }
  displayNotification(session, {
    ...notification,
    // The repeats, the responses and the end of one SOS replace each other.
    id: data.sosId ?? id,
    channel: selectChannel(data),
    action: isSosAlert ? 'acknowledgeSos' : undefined,
  });
}

function selectChannel(data: Record<string, string>): NotificationChannel {
  if (data.alarm === 'true') {
    return 'alarms';
  }
  if (data.sosId) {
    return 'emergency';
  }
  if (data.priority === 'high') {
    return 'warnings';
  }
  return data.threadId ? 'messages' : 'updates';
}

function handlePress(session: Session, {action, data}: NotificationPress) {
  if (action === 'confirmCheckIn' && data.checkInId) {
    confirmCheckIn(session, data.checkInId);
    return;
  }
  if (action === 'acknowledgeSos' && data.sosId) {
    acknowledgeSos(session, data.sosId);
  }
  if (data.url) {
    session.openLink(data.url);
  }
}
