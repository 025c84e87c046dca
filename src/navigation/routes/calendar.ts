import type {CalendarEvent, Task} from '@/api/generated';
import EventFormScreen from '@/screens/EventFormScreen';
import EventScreen from '@/screens/EventScreen';
import TaskFormScreen from '@/screens/TaskFormScreen';

import type {StackRoute} from '../types';

export type CalendarView = 'agenda' | 'month' | 'tasks';

/** How much of a weekly event a change applies to. */
export type EventScope = 'occurrence' | 'all';

export type CalendarParams = {
  /** A link supplies `occurrenceIndex` as a string. */
  Event: {eventId: string; occurrenceIndex?: number | string};
  /** Creates an event on the ISO `date`, or edits `event`. */
  EventForm: {date: string} | {event: CalendarEvent; scope: EventScope};
  TaskForm: {task?: Task};
};

export const CALENDAR_ROUTES: StackRoute[] = [
  {
    name: 'Event',
    component: EventScreen,
    path: 'events/:eventId/:occurrenceIndex?',
  },
  {name: 'EventForm', component: EventFormScreen},
  {name: 'TaskForm', component: TaskFormScreen},
];
