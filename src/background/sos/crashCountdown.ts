import {crashCheckInAtom} from '@/atoms/sos';
import type {PendingCheckIn} from '@/domain/checkIn';
import type {Session, SessionTask} from '@/runtime/Session';
import {combineSubscriptions, type Unsubscribe} from '@/utils/Emitter';
import {observeAtom} from '@/utils/observeAtom';

import {escalateCrash} from './checkInActions';
import {displayNotification} from './displayNotification';

const VIBRATION_INTERVAL_MS = 2000;

/** Runs the phone's own countdown, which resumes from the saved deadline after a restart. */
export const runCrashCountdown: SessionTask = session =>
  observeAtom(session.store, crashCheckInAtom, checkIn =>
    checkIn ? startCountdown(session, checkIn) : undefined,
  );

function startCountdown(
  session: Session,
  checkIn: PendingCheckIn,
): Unsubscribe {
  const {haptics, keepAwake, speech} = session.services;
  const deadlineTimer = setTimeout(
    () => escalateCrash(session, checkIn),
    Math.max(0, checkIn.deadlineMs - Date.now()),
  );
  const vibrationTimer = setInterval(
    () => haptics.trigger('warning'),
    VIBRATION_INTERVAL_MS,
  );
  speech.speak('It looks like you were in a crash. Are you OK?');

  return combineSubscriptions(
    displayNotification(session, {
      id: checkIn.id,
      channel: 'alarms',
      title: 'Were you in a crash?',
      body: "Your SOS contacts will be alerted within a minute unless you say you're OK.",
      data: {checkInId: checkIn.id},
      action: 'confirmCheckIn',
      isFullScreen: true,
    }),
    keepAwake.activate(),
    () => {
      clearTimeout(deadlineTimer);
      clearInterval(vibrationTimer);
      speech.stop();
    },
  );
}
