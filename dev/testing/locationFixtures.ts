import type {ShareGrant, ShareGrantUpdate} from '@/api/generated';

import {LEO_ID, MAYA_ID} from './fixtures';
import type {TestPhone} from './TestPhone';

/** Serves and stores Dana's grants to Maya and Leo. */
export function respondWithGrants({api}: TestPhone, viewerIds: string[]) {
  const states = new Map(
    [MAYA_ID, LEO_ID].map(userId => [userId, viewerIds.includes(userId)]),
  );
  api.respond('GET /grants', () => ({
    grants: [...states].map(([toUserId, enabled]): ShareGrant => ({
      toUserId,
      enabled,
      canViewNow: enabled,
      hasSosOverride: false,
    })),
  }));
  api.respond('PUT /grants', ({body}: {body: ShareGrantUpdate}) => {
    states.set(body.toUserId, body.enabled);
  });
}
