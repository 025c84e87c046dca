import type {Session} from '@/runtime/Session';

import {setCurrentUser} from './currentUser';
import type {ProfileUpdate} from './generated';

export async function updateProfile(
  session: Session,
  body: ProfileUpdate,
): Promise<void> {
  setCurrentUser(session, await session.api.patch('/me', {body}));
}
