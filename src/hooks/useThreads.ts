import {useQuery} from '@tanstack/react-query';

import {createThreadsQuery} from '@/api/chat';
import {useSession} from '@/runtime/SessionProvider';

const MAX_DISPLAYED_COUNT = 99;

/** The session keeps this query current, so mounting it causes no request. */
export function useThreads() {
  return useQuery({...createThreadsQuery(useSession()), refetchOnMount: false});
}

export function useUnreadCount(): number {
  const threads = useThreads().data ?? [];
  return threads.reduce((total, thread) => total + thread.unreadCount, 0);
}

export function formatUnreadCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : `${count}`;
}
