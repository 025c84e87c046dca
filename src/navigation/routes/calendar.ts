import type {StackRoute} from '../types';

export type CalendarParams = {
  Event: {eventId: string};
};

export const CALENDAR_ROUTES: StackRoute[] = [];
