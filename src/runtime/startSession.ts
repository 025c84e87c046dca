import {createStore} from 'jotai';

import {createApiClient} from '@/api/client';
import type {User} from '@/api/generated';
import {createQueryClient, persistQueryCache} from '@/api/queryCache';
import {storageAtom} from '@/atoms/createPersistedAtom';
import {BACKGROUND_MODULES} from '@/background';
import {Outbox} from '@/outbox/Outbox';
import {RealtimeClient} from '@/realtime/RealtimeClient';
import type {Services} from '@/services/Services';
import {combineSubscriptions, type Unsubscribe} from '@/utils/Emitter';

import type {Session, SessionTask} from './Session';
import type {UserStorage} from './UserStorage';

interface SessionOptions {
  services: Services;
  storage: UserStorage;
  user: User;
  token: string;
  openLink(url: string): void;
  onRevoked(session: Session): void;
}

export interface RunningSession {
  session: Session;
  stop(): void;
}

export async function startSession(
  options: SessionOptions,
): Promise<RunningSession> {
  const session = createSession(options);
  const {outbox, queryClient, realtime, storage, store} = session;
  store.set(storageAtom, storage);
  const stopPersisting = await persistQueryCache(queryClient, storage);

  queryClient.mount();
  const taskCleanups = BACKGROUND_MODULES.flatMap(({tasks = []}) =>
    tasks.map(task => startTask(task, session)),
  );
  outbox.start(BACKGROUND_MODULES.flatMap(({queues = []}) => queues));
  realtime.start();

  const stop = combineSubscriptions(stopPersisting, ...taskCleanups, () => {
    realtime.stop();
    outbox.stop();
    queryClient.unmount();
    queryClient.clear();
  });
  return {session, stop};
}

function createSession(options: SessionOptions): Session {
  const {services, storage, user, openLink} = options;
  let {token} = options;
  const credentials = {
    getToken: () => token,
    onRejected: () => options.onRevoked(session),
  };
  const session: Session = {
    userId: user.id,
    initialUser: user,
    services,
    storage,
    store: createStore(),
    queryClient: createQueryClient(),
    api: createApiClient(services, credentials),
    realtime: new RealtimeClient(services, credentials),
    outbox: new Outbox(() => session),
    openLink,
    getToken: credentials.getToken,
    async replaceToken(newToken) {
      await services.tokenStore.writeToken(newToken);
      token = newToken;
    },
  };
  return session;
}

// One failing task, such as a missing Bluetooth module, must not take SOS down with it.
function startTask(task: SessionTask, session: Session): Unsubscribe {
  try {
    return task(session);
  } catch (error) {
    console.error(`session task ${task.name} failed to start`, error);
    return () => {};
  }
}
