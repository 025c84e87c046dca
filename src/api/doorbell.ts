import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import {refetchResource} from './queryCache';

export function createDoorbellStatusQuery({api}: Session) {
  return queryOptions({
    queryKey: ['doorbell', 'status'],
    queryFn: ({signal}) => api.get('/doorbell', {signal}),
  });
}

export function createDoorbellRingsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['doorbell', 'rings'],
    queryFn: async ({signal}) =>
      (await api.get('/doorbell/rings', {signal})).rings,
  });
}

export async function linkDoorbell(session: Session, pairingCode: string) {
  await session.api.post('/doorbell', {body: {pairingCode}});
  await refetchResource(session.queryClient, 'doorbell');
}

export async function unlinkDoorbell(session: Session) {
  await session.api.delete('/doorbell');
  await refetchResource(session.queryClient, 'doorbell');
}
