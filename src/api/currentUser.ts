import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import type {User} from './generated';

export function createCurrentUserQuery({api, initialUser}: Session) {
  return queryOptions({
    queryKey: ['currentUser'],
    queryFn: ({signal}) => api.get('/me', {signal}),
    initialData: initialUser,
    initialDataUpdatedAt: 0,
    gcTime: Infinity,
  });
}

export function getCurrentUser(session: Session): User {
  const {queryKey} = createCurrentUserQuery(session);
  return session.queryClient.getQueryData(queryKey) ?? session.initialUser;
}

export function setCurrentUser(session: Session, user: User): void {
  const {queryKey} = createCurrentUserQuery(session);
  session.queryClient.setQueryData(queryKey, user);
}
