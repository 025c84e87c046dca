import {type ApiClient, createApiClient} from '@/api/client';
import type {SignInResult} from '@/api/generated';
import {QUERY_CACHE_KEY} from '@/api/queryCache';
import type {Services} from '@/services/Services';
import type {KeyValueStore} from '@/services/storage';
import {Emitter} from '@/utils/Emitter';

import {LinkQueue} from './LinkQueue';
import type {Session} from './Session';
import {type RunningSession, startSession} from './startSession';
import {UserStorage} from './UserStorage';

const SIGNED_IN_USER_KEY = 'signedInUser';
const KEYCHAIN_RETRY_DELAY_MS = 2000;

/** Starts and ends sessions. It needs no React, so it also runs in a headless launch. */
export class Runtime {
  /** For the calls that precede sign-in. */
  readonly publicApi: ApiClient;
  readonly links = new LinkQueue();
  readonly sessionChanges = new Emitter();
  /** Whether the server, rather than the user, ended the last session. */
  wasRevoked = false;
  private running: RunningSession | null = null;

  constructor(
    private services: Services,
    private store: KeyValueStore,
  ) {
    this.publicApi = createApiClient(services);
  }

  getSession = (): Session | null => this.running?.session ?? null;

  /** The iOS keychain outlives an uninstall, so a token without a stored user is ignored. */
  async restoreSession(): Promise<void> {
    const token = await this.services.tokenStore.readToken();
    const userJson = this.store.getString(SIGNED_IN_USER_KEY);
    if (token && userJson) {
      await this.openSession({token, user: JSON.parse(userJson)});
    }
  }

  async signIn(result: SignInResult): Promise<void> {
    this.stopSession();
    await this.services.tokenStore.writeToken(result.token);
    this.store.set(SIGNED_IN_USER_KEY, JSON.stringify(result.user));
    this.wasRevoked = false;
    await this.openSession(result);
  }

  /** Deletes everything that this phone holds about the user, unsent items included. */
  async signOut(): Promise<void> {
    this.stopSession(storage => storage.clear());
    await this.deleteCredentials();
    await this.services.shareTargets.removeAllShares();
    await this.services.photos.deleteAllCopies();
  }

  /** Stops the background work. Stored data stays, unless `deleteData` removes it. */
  stopSession(deleteData?: (storage: UserStorage) => void): void {
    if (!this.running) {
      return;
    }
    const {session, stop} = this.running;
    this.running = null;
    stop();
    deleteData?.(session.storage);
    session.storage.close();
    this.sessionChanges.emit();
  }

  private async openSession({token, user}: SignInResult): Promise<void> {
    this.running = await startSession({
      services: this.services,
      storage: new UserStorage(this.store, user.id),
      user,
      token,
      openLink: this.links.enqueue,
      onRevoked: session => this.handleRevocation(session),
    });
    this.sessionChanges.emit();
  }

  // The phone may be lost, so the family's cached positions go. Unsent items stay for the next sign-in.
  private handleRevocation(session: Session): void {
    if (session === this.getSession()) {
      this.wasRevoked = true;
      this.stopSession(storage => storage.removeItem(QUERY_CACHE_KEY));
      this.deleteCredentials().catch(console.warn);
    }
  }

  private async deleteCredentials(): Promise<void> {
    this.store.remove(SIGNED_IN_USER_KEY);
    await this.services.tokenStore.deleteToken();
  }
}

/** After a reboot the keychain is locked until the first unlock. That is a delay, not a sign-out. */
export async function startRuntime(services: Services): Promise<Runtime> {
  for (;;) {
    try {
      const runtime = new Runtime(services, await services.storage.open());
      await runtime.restoreSession();
      services.linking.subscribe(runtime.links.enqueue);
      return runtime;
    } catch (error) {
      console.warn('cannot read the stored session; retrying', error);
      await new Promise<void>(resolve =>
        setTimeout(resolve, KEYCHAIN_RETRY_DELAY_MS),
      );
    }
  }
}
