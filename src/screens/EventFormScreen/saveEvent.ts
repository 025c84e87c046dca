import {refetchResource} from '@/api/queryCache';
import type {CalendarParams} from '@/navigation/routes/calendar';
import type {Session} from '@/runtime/Session';

import {type EventFormValues, toEventDraft} from './formValues';

type Target = CalendarParams['EventForm'];

function buildRequest(target: Target, newId: string, values: EventFormValues) {
  if (!('event' in target)) {
    return {path: {id: newId}, body: toEventDraft(values)};
  }
  const {id, occurrenceIndex, timeZone} = target.event;
  const body = toEventDraft(values, timeZone);
  return target.scope === 'all'
    ? {path: {id}, query: {occurrenceIndex}, body}
    : {
        path: {id: newId},
        body: {...body, repeatsWeekly: false, replaces: {id, occurrenceIndex}},
      };
}

/** A new event, and one edited week of a series, are stored under `newId`. */
export async function saveEvent(
  {api, queryClient}: Session,
  target: Target,
  newId: string,
  values: EventFormValues,
): Promise<void> {
  await api.put('/events/{id}', buildRequest(target, newId, values));
  await refetchResource(queryClient, 'events');
}
