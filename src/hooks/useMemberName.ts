import {useSession} from '@/runtime/SessionProvider';

import {useCircleMembers} from './useCircle';

/** Returns "You", a member's name, or undefined for someone outside the circle. */
export function useMemberName(userId: string | null | undefined) {
  const session = useSession();
  const member = useCircleMembers().find(other => other.userId === userId);
  return userId === session.userId ? 'You' : member?.displayName;
}
