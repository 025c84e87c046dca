import {createCircleQuery} from '@/api/circle';
import type {UserNotification} from '@/api/generated';
import {observeQuery} from '@/api/queryCache';
import {createSafetyCheckQuery, createStormsQuery} from '@/api/storms';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {affectsFamily, listActiveStorms} from '@/domain/storms';
import type {Session, SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

import {displayUnlessVisible} from '../sos/notifications';

type Alert = Omit<UserNotification, 'id'>;

// The server's own notification follows `resource:changed`, usually within a second.
const FRAME_TIMEOUT_MS = 5000;
const MAX_REMEMBERED_KEYS = 100;

const announcedKeysAtom = createPersistedAtom<string[]>('announcedAlerts', []);

/**
 * A phone without a push token loses each notification that is sent while its socket is closed.
 * The urgent ones are rebuilt from the data that it refetches, if they still apply.
 */
export const announceMissedAlerts: SessionTask = session => {
  const {queryClient, realtime, services} = session;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function announceAlerts() {
    if (await services.notifications.getPushToken()) {
      return;
    }
    for (const alert of [
      ...listWarnings(session),
      ...listSafetyAlerts(session),
    ]) {
      if (rememberAlert(session, alert)) {
        displayUnlessVisible(session, {...alert, id: computeKey(alert)});
      }
    }
  }

  function scheduleAnnouncement() {
    timer ??= setTimeout(() => {
      timer = undefined;
      announceAlerts().catch(console.warn);
    }, FRAME_TIMEOUT_MS);
  }

  return combineSubscriptions(
    realtime.subscribe(
      'notification:new',
      ({data}) => void rememberAlert(session, data),
    ),
    observeQuery(queryClient, createStormsQuery(session), scheduleAnnouncement),
    observeQuery(
      queryClient,
      createSafetyCheckQuery(session),
      scheduleAnnouncement,
    ),
    () => clearTimeout(timer),
  );
};

/** Empty for a notification of another kind. */
function computeKey({data}: Alert): string {
  return [data.stormId, data.checkId, data.memberId, data.status]
    .filter(Boolean)
    .join('/');
}

/** Returns whether `alert` is new. */
function rememberAlert({store}: Session, alert: Alert): boolean {
  const key = computeKey(alert);
  const isNew = key !== '' && !store.get(announcedKeysAtom).includes(key);
  if (isNew) {
    store.set(announcedKeysAtom, keys =>
      [...keys, key].slice(-MAX_REMEMBERED_KEYS),
    );
  }
  return isNew;
}

function listWarnings(session: Session): Alert[] {
  const report = session.queryClient.getQueryData(
    createStormsQuery(session).queryKey,
  );
  return (report ? listActiveStorms(report, Date.now()) : [])
    .filter(storm => storm.level === 'warning' && affectsFamily(storm))
    .map(storm => ({
      title: storm.name,
      body: storm.memberIdsInPath.includes(session.userId)
        ? `${storm.advice} You're in the warning area.`
        : `${storm.advice} ${storm.coversHome ? 'Home' : 'Someone in your circle'} is in the warning area.`,
      data: {
        type: 'storm',
        priority: 'high',
        alarm: String(storm.isAlarm),
        stormId: storm.id,
        url: `porchlight://storms?stormId=${encodeURIComponent(storm.id)}`,
      },
    }));
}

function listSafetyAlerts(session: Session): Alert[] {
  const {queryClient, userId} = session;
  const check = queryClient.getQueryData(
    createSafetyCheckQuery(session).queryKey,
  )?.check;
  if (!check || Date.parse(check.expiresAt) <= Date.now()) {
    return [];
  }
  const circle = queryClient.getQueryData(createCircleQuery(session).queryKey);
  const getName = (memberId: string) =>
    circle?.members.find(member => member.userId === memberId)?.displayName ??
    'Someone';
  const data = {
    type: 'safety_check',
    priority: 'high',
    checkId: check.id,
    url: 'porchlight://safety-check',
  };

  const alerts: Alert[] = check.answers
    .filter(
      answer => answer.status === 'needs_help' && answer.userId !== userId,
    )
    .map(answer => ({
      title: `${getName(answer.userId)} needs help`,
      body: 'Call them now.',
      data: {
        ...data,
        checkId: answer.checkId,
        memberId: answer.userId,
        status: answer.status,
      },
    }));
  const hasAnswered = check.answers.some(
    answer => answer.userId === userId && answer.checkId === check.id,
  );
  if (!hasAnswered && check.requesterId !== userId) {
    const body = `${getName(check.requesterId)} is checking on everyone. Tap to answer.`;
    alerts.push({title: 'Are you safe?', body, data});
  }
  return alerts;
}
