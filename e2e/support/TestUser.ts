import {type ApiClient, createApiClient} from '@/api/client';
import type {Coordinate, Ping, SignInResult} from '@/api/generated';

import type {DevServer} from './DevServer';

export type PlanId = 'free' | 'core' | 'plus' | 'family_core' | 'family_plus';

// The driving rule needs 60 s above 7 m/s.
const DRIVING_PING_AGES_MS = [70_000, 35_000, 0];

/** An account that a test arranges through the API. */
export class TestUser {
  readonly id: string;
  readonly email: string;
  /** The app's typed client: `user.api.post('/sos/{id}/ack', {path: {id}})`. */
  readonly api: ApiClient;

  constructor(
    private server: DevServer,
    readonly signInResult: SignInResult,
  ) {
    this.id = signInResult.user.id;
    this.email = signInResult.user.email;
    this.api = createApiClient(
      {apiUrl: server.url, httpAdapter: 'fetch'},
      {getToken: () => signInResult.token, onRejected: () => {}},
    );
  }

  /** A Family plan applies to the user's whole circle. */
  async setPlan(plan: PlanId) {
    await this.server.devApi.put('/plan', {userId: this.id, plan});
  }

  async setHome({lat, lng}: Coordinate) {
    await this.api.patch('/me', {body: {homeLat: lat, homeLng: lng}});
  }

  /** Creates a circle without a plan and has `members` join it. */
  async createCircle(...members: TestUser[]) {
    const circle = await this.api.post('/circle', {
      body: {name: 'Rivera family'},
    });
    for (const member of members) {
      await member.api.post('/circle/join', {
        body: {inviteCode: circle.inviteCode},
      });
    }
    return circle;
  }

  async setGrant(viewer: TestUser, enabled: boolean) {
    await this.api.put('/grants', {body: {toUserId: viewer.id, enabled}});
  }

  /** Uploads a stationary ping at the server's time, unless `fields` say otherwise. */
  async sendPing({lat, lng}: Coordinate, fields: Partial<Ping> = {}) {
    const at = new Date(this.server.getTimeMs()).toISOString();
    const ping = {
      lat,
      lng,
      at,
      accuracyM: 5,
      speedMps: 0,
      battery: 80,
      ...fields,
    };
    await this.api.post('/pings', {body: {pings: [ping]}});
  }

  /** Makes the user a driver. They must have sent no ping in the last 70 s. */
  async sendDrivingPings(point: Coordinate, speedMps: number) {
    for (const ageMs of DRIVING_PING_AGES_MS) {
      const at = new Date(this.server.getTimeMs() - ageMs).toISOString();
      await this.sendPing(point, {at, speedMps});
    }
  }
}
