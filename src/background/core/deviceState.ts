import {focusManager, onlineManager} from '@tanstack/react-query';

import {isForegroundAtom, isOnlineAtom} from '@/atoms/device';
import type {SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

/** Mirrors connectivity and visibility, and skips any backoff when either returns. */
export const trackDeviceState: SessionTask = session => {
  const {outbox, realtime, services, store} = session;

  function retryNow() {
    outbox.flush();
    realtime.checkConnection();
  }

  function applyForeground(isForeground: boolean) {
    store.set(isForegroundAtom, isForeground);
    focusManager.setFocused(isForeground);
    if (isForeground) {
      retryNow();
    }
  }

  function applyOnline(isOnline: boolean) {
    store.set(isOnlineAtom, isOnline);
    onlineManager.setOnline(isOnline);
    if (isOnline) {
      retryNow();
    }
  }

  applyForeground(services.appState.isForeground());
  return combineSubscriptions(
    services.appState.subscribe(applyForeground),
    services.network.subscribe(applyOnline),
    realtime.connections.subscribe(() => outbox.flush()),
  );
};
