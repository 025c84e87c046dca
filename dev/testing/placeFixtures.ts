import type {AlertTopic, Place} from '@/api/generated';

import {createTestCircle, DANA_ID, MAYA_ID} from './fixtures';
import type {TestPhone} from './TestPhone';

/** Maya shares it with the circle. */
export const SCHOOL: Place = {
  id: '00000000-0000-4000-8000-0000000000a1',
  ownerId: MAYA_ID,
  circleId: createTestCircle().id,
  name: 'School',
  address: '1625 P St NW',
  lat: 38.92,
  lng: -77.05,
  radiusM: 300,
};

/** Private to Dana. */
export const WORK: Place = {
  id: '00000000-0000-4000-8000-0000000000a2',
  ownerId: DANA_ID,
  circleId: null,
  name: 'Work',
  address: '',
  lat: 38.88,
  lng: -77.01,
  radiusM: 150,
};

/** Serves both Spots, and serves and stores the alert settings. */
export function respondWithPlaces(
  {api}: TestPhone,
  initialMutedTopics: AlertTopic[] = [],
) {
  let mutedTopics = initialMutedTopics;
  api.respond('GET /places', {places: [SCHOOL, WORK]});
  api.respond('GET /alert-settings', () => ({mutedTopics}));
  api.respond(
    'PUT /alert-settings',
    ({
      body: {topic, enabled},
    }: {
      body: {topic: AlertTopic; enabled: boolean};
    }) => {
      mutedTopics = mutedTopics
        .filter(
          ({kind, targetId}) =>
            kind !== topic.kind || targetId !== topic.targetId,
        )
        .concat(enabled ? [] : [topic]);
      return {mutedTopics};
    },
  );
}
