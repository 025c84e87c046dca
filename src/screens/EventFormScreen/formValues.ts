import dayjs from 'dayjs';

import type {CalendarEvent, EventDraft} from '@/api/generated';
import {getEventPlace} from '@/domain/calendar';
import type {NamedPlace} from '@/domain/geo';
import {getDeviceTimeZone} from '@/domain/locale';

const DEFAULT_START_HOUR = 9;

export interface EventFormValues {
  title: string;
  notes: string;
  /** If set, only the days of `start` and `end` count, both inclusive. */
  isAllDay: boolean;
  start: Date;
  end: Date;
  repeatsWeekly: boolean;
  repeatsUntil: string | null;
  place: NamedPlace | null;
  attendeeIds: string[];
}

export function createEmptyValues(
  date: string,
  userId: string,
): EventFormValues {
  const start = dayjs().isSame(date, 'day')
    ? dayjs().startOf('hour').add(1, 'hour')
    : dayjs(date).hour(DEFAULT_START_HOUR);
  return {
    title: '',
    notes: '',
    isAllDay: false,
    start: start.toDate(),
    end: start.add(1, 'hour').toDate(),
    repeatsWeekly: false,
    repeatsUntil: null,
    place: null,
    attendeeIds: [userId],
  };
}

export function toFormValues(event: CalendarEvent): EventFormValues {
  const [start, end] = event.isAllDay
    ? [
        dayjs(event.startDate).hour(DEFAULT_START_HOUR),
        dayjs(event.endDate).hour(DEFAULT_START_HOUR + 1),
      ]
    : [dayjs(event.start), dayjs(event.end)];
  return {
    title: event.title,
    notes: event.notes ?? '',
    isAllDay: event.isAllDay ?? false,
    start: start.toDate(),
    end: end.toDate(),
    repeatsWeekly: event.repeatsWeekly ?? false,
    repeatsUntil: event.repeatsUntil ?? null,
    place: getEventPlace(event),
    attendeeIds: event.attendeeIds,
  };
}

/** A timed event keeps `storedTimeZone`, so that an edit from abroad does not shift its other weeks. */
export function toEventDraft(
  {start, end, place, repeatsUntil, ...fields}: EventFormValues,
  storedTimeZone = getDeviceTimeZone(),
): EventDraft {
  const period = fields.isAllDay
    ? {
        start: dayjs(start).startOf('day').toISOString(),
        end: dayjs(end).add(1, 'day').startOf('day').toISOString(),
        timeZone: getDeviceTimeZone(),
      }
    : {
        start: start.toISOString(),
        end: end.toISOString(),
        timeZone: storedTimeZone,
      };
  return {
    ...fields,
    ...period,
    repeatsUntil: repeatsUntil ?? undefined,
    lat: place?.lat,
    lng: place?.lng,
    placeName: place?.name,
    placeAddress: place?.address,
  };
}
