import {act} from '@testing-library/react-native';

import type {SosEvent, SosRecipient, SosRequest} from '@/api/generated';

import type {RecordedRequest} from './FakeApi';
import {DANA_ID, HOME, LEO_ID, MAYA_ID, START_TIME} from './fixtures';
import {advanceTime, TestPhone} from './TestPhone';

export const SOS_ID = '00000000-0000-4000-8000-000000000505';
export const RUTH = {
  id: '00000000-0000-4000-8000-0000000000e1',
  name: 'Aunt Ruth',
  phone: '(202) 555-0143',
  email: 'ruth@example.com',
};
/** About 2 km north of HOME. */
export const ROADSIDE = {lat: 38.92, lng: HOME.lng};

export function createSosRecipient(
  overrides: Partial<SosRecipient> = {},
): SosRecipient {
  return {
    contactId: LEO_ID,
    name: 'Leo',
    avatarUrl: null,
    channel: 'push',
    delivery: 'sent',
    ...overrides,
  };
}

/** Dana's own SOS, which has reached Leo. */
export function createTestSosEvent(
  overrides: Partial<SosEvent> = {},
): SosEvent {
  return {
    id: SOS_ID,
    userId: DANA_ID,
    displayName: 'Dana',
    phone: '202-555-0101',
    avatarUrl: null,
    type: 'sos',
    cause: 'manual',
    note: '',
    state: 'active',
    ...ROADSIDE,
    position: {
      ...ROADSIDE,
      at: START_TIME,
      accuracyM: 12,
      battery: 46,
      address: '1625 P St NW',
    },
    startedAt: START_TIME,
    alertedAt: START_TIME,
    endedAt: null,
    recipients: [createSosRecipient()],
    acks: [],
    ...overrides,
  };
}

/** Maya's SOS, which has reached Dana and Leo. */
export function createIncomingSosEvent(
  overrides: Partial<SosEvent> = {},
): SosEvent {
  return createTestSosEvent({
    userId: MAYA_ID,
    displayName: 'Maya',
    phone: '202-555-0102',
    recipients: [
      createSosRecipient({contactId: DANA_ID, name: 'Dana'}),
      createSosRecipient(),
    ],
    ...overrides,
  });
}

/** A phone whose API accepts each SOS and check-in action. Its contacts are Leo and Aunt Ruth. */
export class SosTestPhone extends TestPhone {
  /** The one event that the API holds. */
  event: SosEvent | null = null;

  constructor(...options: ConstructorParameters<typeof TestPhone>) {
    super(...options);
    const {api} = this;
    const updateEvent = (change: Partial<SosEvent>) =>
      (this.event = createTestSosEvent({...this.event, ...change}));

    api.respond('POST /pings', {rejected: []});
    api.respond('GET /sos/{id}', () => this.event);
    api.respond('GET /sos/contacts', {
      contactIds: [LEO_ID],
      externalContacts: [RUTH],
    });
    api.respond('GET /sos', () => ({
      events: this.event && !this.event.endedAt ? [this.event] : [],
    }));
    api.respond('POST /sos', ({body}: RecordedRequest) =>
      updateEvent({id: (body as SosRequest).id}),
    );
    api.respond('POST /sos/{id}/ack', () =>
      updateEvent({
        state: 'acknowledged',
        acks: [{sosId: SOS_ID, contactId: DANA_ID, at: START_TIME}],
      }),
    );
    api.respond('POST /sos/{id}/stop', () =>
      updateEvent({state: 'cancelled', endedAt: START_TIME}),
    );
    api.respond('POST /check-ins');
    api.respond('POST /check-ins/{id}/extend');
    api.respond('POST /check-ins/{id}/confirm');
  }

  async receiveEvent(event: SosEvent) {
    this.event = event;
    await this.receiveFrame({type: 'sos:update', data: event});
  }

  async setSpeed(speedMps: number | null) {
    act(() => this.services.geolocation.setPosition({...ROADSIDE, speedMps}));
    await advanceTime();
  }

  /** A 5 g spike at 10 m/s, and then a standstill. */
  async simulateCrash() {
    await this.setSpeed(10);
    act(() => this.services.accelerometer.emitImpact(5));
    await this.setSpeed(0);
  }

  listBodies(template: string) {
    return this.api.listRequests(template).map(request => request.body);
  }
}
