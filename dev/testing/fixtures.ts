import type {Circle, CircleMember, Feature, User} from '@/api/generated';

/** Every test starts here: a Wednesday, noon in New York. */
export const START_TIME = '2026-06-10T16:00:00Z';

export const HOME = {lat: 38.9, lng: -77.03};

export const DANA_ID = '00000000-0000-4000-8000-000000000001';
export const MAYA_ID = '00000000-0000-4000-8000-000000000002';
export const LEO_ID = '00000000-0000-4000-8000-000000000003';

const ALL_FEATURES: Feature[] = [
  'location_sharing',
  'trackers',
  'member_scores',
  'spots',
  'live_cameras',
  'flights',
  'trips',
  'hikes',
  'car',
  'insights',
];

/** Dana, who has a Home and every feature. */
export function createTestUser(overrides: Partial<User> = {}): User {
  return {
    id: DANA_ID,
    email: 'dana@example.com',
    isEmailConfirmed: true,
    displayName: 'Dana',
    phone: '202-555-0101',
    avatarUrl: null,
    homeLat: HOME.lat,
    homeLng: HOME.lng,
    homeRadiusM: 150,
    timeZone: 'America/New_York',
    tier: 'free',
    familyPlan: 'none',
    features: ALL_FEATURES,
    paused: false,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Dana, Maya and Leo on Family Plus. */
export function createTestCircle(overrides: Partial<Circle> = {}): Circle {
  const createMember = (
    userId: string,
    displayName: string,
    phone: string,
  ): CircleMember => ({
    userId,
    displayName,
    phone,
    avatarUrl: null,
    role: userId === DANA_ID ? 'owner' : 'member',
    joinedAt: '2026-01-01T00:00:00Z',
  });
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    name: 'Rivera family',
    ownerId: DANA_ID,
    planType: 'family_plus',
    inviteCode: 'K7M2QX',
    maxMembers: 5,
    members: [
      createMember(DANA_ID, 'Dana', '202-555-0101'),
      createMember(MAYA_ID, 'Maya', '202-555-0102'),
      createMember(LEO_ID, 'Leo', '202-555-0103'),
    ],
    ...overrides,
  };
}
