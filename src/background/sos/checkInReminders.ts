import {pendingCheckInsAtom} from '@/atoms/sos';
import type {PendingCheckIn} from '@/domain/checkIn';
import {formatTime} from '@/domain/formatTime';
import type {Session, SessionTask} from '@/runtime/Session';
import {combineSubscriptions, type Unsubscribe} from '@/utils/Emitter';
import {observeAtom} from '@/utils/observeAtom';

import {displayNotification} from './displayNotification';

const REMINDERS = {
  timer: {leadTimeMs: 2 * 60_000, url: 'porchlight://safety-timer'},
  hike: {leadTimeMs: 15 * 60_000, url: 'porchlight://hikes'},
};

/** Asks "Are you OK?" shortly before a deadline, so that a forgotten timer alarms no one. */
export const remindOfCheckIns: SessionTask = session =>
  observeAtom(session.store, pendingCheckInsAtom, checkIns =>
    combineSubscriptions(
      ...checkIns.flatMap(checkIn =>
        checkIn.kind === 'crash'
          ? []
          : scheduleReminder(session, checkIn, REMINDERS[checkIn.kind]),
      ),
    ),
  );

function scheduleReminder(
  session: Session,
  {id, deadlineMs}: PendingCheckIn,
  {leadTimeMs, url}: {leadTimeMs: number; url: string},
): Unsubscribe {
  let removeNotification: Unsubscribe | undefined;
  const displayReminder = () => {
    removeNotification = displayNotification(session, {
      id,
      channel: 'emergency',
      title: 'Are you OK?',
      body: `Check in by ${formatTime(deadlineMs)}, or your SOS contacts will be alerted.`,
      data: {checkInId: id, url},
      action: 'confirmCheckIn',
    });
  };
  const delayMs = Math.max(0, deadlineMs - leadTimeMs - Date.now());
  const timer = setTimeout(displayReminder, delayMs);
  return () => {
    clearTimeout(timer);
    removeNotification?.();
  };
}
