import {act} from '@testing-library/react-native';

import type {Circle, ServerFrame, User} from '@/api/generated';
import {type Runtime, startRuntime} from '@/runtime/Runtime';
import type {Services} from '@/services/Services';

import {createDeviceFakes} from '../fakes/createDeviceFakes';
import {FakeStorage, FakeTokenStore} from '../fakes/storage';
import {FakeApi} from './FakeApi';
import {FakePhotos} from './FakePhotos';
import {FakeSocketServer} from './FakeSocketServer';
import {FakeDateTimePicker, fakeMap} from './fakeViews';
import {createTestCircle, createTestUser} from './fixtures';

interface Options {
  user?: Partial<User>;
  /** Null for a solo user. */
  circle?: Partial<Circle> | null;
  isSignedIn?: boolean;
}

/** Runs the timers and promises that are due within `durationMs` of simulated time. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The production runtime on fake services. Set responses on `api`, then `start` or `renderScreen`. */
export class TestPhone {
  readonly api: FakeApi;
  readonly services;
  readonly user: User;
  runtime: Runtime | null = null;
  private isSignedIn: boolean;

  constructor({user, circle, isSignedIn = true}: Options = {}) {
    const deviceFakes = createDeviceFakes();
    this.isSignedIn = isSignedIn;
    this.user = createTestUser(user);
    this.api = new FakeApi(deviceFakes.network);
    this.services = {
      ...deviceFakes,
      apiUrl: 'https://porchlight.test',
      httpAdapter: this.api.adapter,
      socket: new FakeSocketServer(deviceFakes.network),
      storage: new FakeStorage(),
      tokenStore: new FakeTokenStore(),
      photos: new FakePhotos(),
      map: fakeMap,
      DateTimePicker: FakeDateTimePicker,
    } satisfies Services;

    this.api.respond('GET /me', this.user);
    if (circle === null) {
      this.api.refuse('GET /circle', 404, {code: 'no_circle'});
    } else {
      this.api.respond('GET /circle', createTestCircle(circle));
    }
  }

  get session() {
    const session = this.runtime?.getSession();
    if (!session) {
      throw new Error('the phone has no session');
    }
    return session;
  }

  async start() {
    const runtime = await startRuntime(this.services);
    this.runtime = runtime;
    if (this.isSignedIn) {
      await this.signIn();
    }
    return runtime;
  }

  async signIn() {
    await this.runtime?.signIn({token: 'test-token', user: this.user});
    await advanceTime();
  }

  /** Ends the process and launches it again. Only storage and the keychain survive. */
  async restart() {
    this.runtime?.stopSession();
    this.runtime = await startRuntime(this.services);
    await advanceTime();
  }

  async setOnline(isOnline: boolean) {
    act(() => this.services.network.setOnline(isOnline));
    await advanceTime();
  }

  async receiveFrame(frame: ServerFrame) {
    act(() => this.services.socket.sendFrame(frame));
    await advanceTime();
  }
}
