import polyline from '@mapbox/polyline';
import {act} from '@testing-library/react-native';

import type {
  Coordinate,
  FeedStatus,
  RoadCamera,
  Route,
  RouteKind,
  RoutePlan,
  RouteSegment,
  Trip,
  TripReplan,
} from '@/api/generated';
import {resumeTrip} from '@/background/trip/tripActions';
import type {Fix} from '@/services/location';

import type {RecordedRequest} from './FakeApi';
import {HOME, START_TIME} from './fixtures';
import {advanceTime, TestPhone} from './TestPhone';

export function getPoint(eastM: number, northM: number): Coordinate {
  return {lat: HOME.lat + northM / 111_195, lng: HOME.lng + eastM / 86_537};
}

/** A car that drives north at 10 m/s. */
export function createCarFix(
  eastM: number,
  northM: number,
  overrides: Partial<Fix> = {},
): Fix {
  return {
    ...getPoint(eastM, northM),
    accuracyM: 5,
    speedMps: 10,
    heading: 0,
    altitudeM: null,
    timestampMs: Date.now(),
    ...overrides,
  };
}

export function encodePoints(...points: Coordinate[]): string {
  return polyline.encode(points.map(({lat, lng}) => [lat, lng]));
}

export const LIBRARY = {name: 'Library', ...getPoint(1000, 1000)};

export const CAMERA: RoadCamera = {
  id: 'camera-1',
  name: 'Oak St at 5th',
  viewNames: ['East', 'West'],
  ...getPoint(500, 1000),
};

const CURRENT_FEED: FeedStatus = {
  state: 'current',
  updatedAt: START_TIME,
  isIncomplete: false,
};
const CLEAR_SEGMENT: RouteSegment = {
  startM: 0,
  startS: 0,
  streetName: 'Main St',
  weather: 'Clear',
  temperatureC: 20,
  closures: [],
  alerts: [],
  cameras: [],
};

/** 1 km north from Home in 100 s, then 1 km east in 200 s. */
export function createTestRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: overrides.kind ?? 'fastest',
    kind: 'fastest',
    polyline: encodePoints(HOME, getPoint(0, 1000), LIBRARY),
    distanceM: 2000,
    etaS: 300,
    safetyScore: 5,
    exposureReductionPercent: 0,
    crimeCoveragePercent: 100,
    laneClosureCount: 0,
    steps: [
      {
        maneuver: 'depart',
        instruction: 'Head north on Main Street',
        streetName: 'Main Street',
        startM: 0,
        startS: 0,
        ...HOME,
      },
      {
        maneuver: 'right',
        instruction: 'Turn right onto Oak Street',
        streetName: 'Oak Street',
        startM: 1000,
        startS: 100,
        ...getPoint(0, 1000),
      },
      {
        maneuver: 'arrive',
        instruction: 'Arrive at your destination',
        streetName: 'Oak Street',
        startM: 2000,
        startS: 300,
        ...getPoint(1000, 1000),
      },
    ],
    segments: [
      CLEAR_SEGMENT,
      {
        ...CLEAR_SEGMENT,
        startM: 1000,
        startS: 100,
        streetName: 'Oak St',
        weather: 'Light rain',
        closures: ['Lane closure: Paving'],
        cameras: [CAMERA],
      },
    ],
    ...overrides,
  };
}

export function createTestPlan(routeOverrides: Partial<Route> = {}): RoutePlan {
  const variants: Partial<Route>[] = [
    {},
    {kind: 'safe', sameAs: 'fastest'},
    {kind: 'safest', etaS: 420, safetyScore: 8, exposureReductionPercent: 34},
  ];
  return {
    routes: variants.map(variant =>
      createTestRoute({...variant, ...routeOverrides}),
    ),
    sources: {
      weather: CURRENT_FEED,
      alerts: CURRENT_FEED,
      closures: CURRENT_FEED,
      cameras: CURRENT_FEED,
    },
  };
}

export function createTestTrip(kind: RouteKind = 'fastest'): Trip {
  return {
    ...createTestPlan(),
    id: 'trip-1',
    state: 'active',
    destLat: LIBRARY.lat,
    destLng: LIBRARY.lng,
    destName: LIBRARY.name,
    ignoresCrime: false,
    startedAt: START_TIME,
    plannedAt: START_TIME,
    activeRouteId: kind,
  };
}

/** A phone at Home whose server plans the test routes. */
export function createRoutingPhone(): TestPhone {
  const phone = new TestPhone();
  const respondWithTrip = ({body}: RecordedRequest) =>
    createTestTrip((body as TripReplan).kind);
  phone.services.geolocation.setPosition(HOME);
  phone.api.respond('POST /routes', createTestPlan());
  phone.api.respond('GET /trips/active', {});
  phone.api.respond('POST /trips', respondWithTrip);
  phone.api.respond('PUT /trips/{id}/route', respondWithTrip);
  phone.api.respond('POST /trips/{id}/end');
  phone.api.respond('PUT /me/pause', ({body}: RecordedRequest) => {
    phone.api.respond('GET /me', {...phone.user, ...(body as object)});
  });
  return phone;
}

export async function startTestTrip(): Promise<TestPhone> {
  const phone = createRoutingPhone();
  await phone.start();
  resumeTrip(phone.session, createTestTrip());
  await advanceTime();
  return phone;
}

/** Reports `fix` now, and again each second for `durationMs`. */
export async function moveCar(
  phone: TestPhone,
  {lat, lng, accuracyM, speedMps, heading}: Fix,
  durationMs = 0,
) {
  act(() =>
    phone.services.geolocation.setPosition({
      lat,
      lng,
      accuracyM,
      speedMps,
      heading,
    }),
  );
  await advanceTime(durationMs);
}
