import dayjs from 'dayjs';

import type {PlannedTripDraft, Waypoint} from '@/api/generated';
import type {TravelParams} from '@/navigation/routes/travel';

export interface TripFormValues {
  /** Null for wherever the user is. */
  origin: Waypoint | null;
  destination: Waypoint;
  departAt: Date;
}

/** A new trip departs at the next full hour. */
export function createFormValues({
  origin,
  destination,
  departAt,
}: TravelParams['PlannedTrip']): TripFormValues {
  return {
    origin: origin ?? null,
    destination,
    departAt: dayjs(
      departAt ?? dayjs().startOf('hour').add(1, 'hour'),
    ).toDate(),
  };
}

export function toDraft({
  origin,
  destination,
  departAt,
}: TripFormValues): PlannedTripDraft {
  return {
    origin: origin ?? undefined,
    destination,
    departAt: departAt.toISOString(),
  };
}
