import type {QueryClient} from '@tanstack/react-query';
import type {createStore} from 'jotai';

import type {ApiClient} from '@/api/client';
import type {User} from '@/api/generated';
import type {Outbox} from '@/outbox/Outbox';
import type {QueueDefinition} from '@/outbox/types';
import type {RealtimeClient} from '@/realtime/RealtimeClient';
import type {Services} from '@/services/Services';
import type {Unsubscribe} from '@/utils/Emitter';

import type {UserStorage} from './UserStorage';

/** All state of one signed-in user. Signing out discards it, so nothing reaches the next user. */
export interface Session {
  userId: string;
  /** The profile at sign-in. `getCurrentUser` returns the latest one. */
  initialUser: User;
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  store: ReturnType<typeof createStore>;
  storage: UserStorage;
  outbox: Outbox;
  realtime: RealtimeClient;
  getToken(): string;
  replaceToken(token: string): Promise<void>;
  /** Opens a `porchlight://` link as soon as a screen is mounted. */
  openLink(url: string): void;
}

/** Runs from sign-in to sign-out, with or without a screen. Returns its cleanup. */
export type SessionTask = (session: Session) => Unsubscribe;

/** What one feature runs in the background. */
export interface BackgroundModule {
  /** Listed so that their stored items are sent after a restart. */
  queues?: QueueDefinition<unknown>[];
  tasks?: SessionTask[];
}
