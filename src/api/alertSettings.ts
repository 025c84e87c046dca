import {queryOptions} from '@tanstack/react-query';

import type {Session} from '@/runtime/Session';

import type {AlertSettings, AlertTopic} from './generated';

export function createAlertSettingsQuery({api}: Session) {
  return queryOptions({
    queryKey: ['alertSettings'],
    queryFn: ({signal}) => api.get('/alert-settings', {signal}),
  });
}

export function isAlertEnabled(settings: AlertSettings, topic: AlertTopic) {
  return !settings.mutedTopics.some(
    ({kind, targetId}) => kind === topic.kind && targetId === topic.targetId,
  );
}

export async function setAlertEnabled(
  session: Session,
  topic: AlertTopic,
  enabled: boolean,
) {
  const {queryKey} = createAlertSettingsQuery(session);
  const settings = await session.api.put('/alert-settings', {
    body: {topic, enabled},
  });
  await session.queryClient.cancelQueries({queryKey});
  session.queryClient.setQueryData(queryKey, settings);
}
