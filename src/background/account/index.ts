import {getCurrentUser} from '@/api/currentUser';
import {updateProfile} from '@/api/profile';
import {getDeviceTimeZone} from '@/domain/locale';
import type {BackgroundModule, Session, SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

const CHECK_INTERVAL_MS = 60 * 60_000;
// A token lasts 90 days. Renewing this often keeps "Last used" in the device list accurate.
const RENEWAL_INTERVAL_MS = 6 * 60 * 60_000;
const RENEWED_AT_KEY = 'tokenRenewedAtMs';

const maintainAccount: SessionTask = session => {
  const controller = new AbortController();
  // A failed call is repeated by the next check.
  function checkAccount() {
    void Promise.allSettled([
      renewToken(session, controller.signal),
      synchronizeTimeZone(session),
    ]);
  }
  const timer = setInterval(checkAccount, CHECK_INTERVAL_MS);
  return combineSubscriptions(
    () => clearInterval(timer),
    // A late response would overwrite the next user's token in the keychain.
    () => controller.abort(),
    session.realtime.connections.subscribe(checkAccount),
    session.services.appState.subscribe(checkAccount),
  );
};

async function renewToken(
  {api, replaceToken, storage}: Session,
  signal: AbortSignal,
): Promise<void> {
  const renewedAtMs = storage.readJson<number>(RENEWED_AT_KEY);
  // Without a stored time the token comes from a sign-in. The phone's clock can also move backward.
  if (renewedAtMs !== undefined) {
    if (Math.abs(Date.now() - renewedAtMs) < RENEWAL_INTERVAL_MS) {
      return;
    }
    const {token} = await api.post('/auth/refresh', {signal});
    await replaceToken(token);
  }
  storage.writeJson(RENEWED_AT_KEY, Date.now());
}

async function synchronizeTimeZone(session: Session): Promise<void> {
  const timeZone = getDeviceTimeZone();
  if (timeZone !== getCurrentUser(session).timeZone) {
    await updateProfile(session, {timeZone});
  }
}

export const accountModule: BackgroundModule = {tasks: [maintainAccount]};
