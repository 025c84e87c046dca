import {fireEvent, screen} from '@testing-library/react-native';

import type {CalendarEvent, Task} from '@/api/generated';

import {DANA_ID, MAYA_ID} from './fixtures';
import {advanceTime} from './TestPhone';

/** Dana's and Maya's soccer practice, today from 5 to 6 PM. */
export function createEvent(
  overrides: Partial<CalendarEvent> = {},
): CalendarEvent {
  return {
    id: 'soccer',
    occurrenceIndex: 0,
    circleId: 'circle',
    title: 'Soccer',
    start: '2026-06-10T21:00:00Z',
    end: '2026-06-10T22:00:00Z',
    startDate: '2026-06-10',
    endDate: '2026-06-10',
    timeZone: 'America/New_York',
    lat: 38.91,
    lng: -77.04,
    placeName: 'Stead Park',
    attendeeIds: [DANA_ID, MAYA_ID],
    ...overrides,
  };
}

export function createTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'dishes',
    circleId: 'circle',
    title: 'Dishes',
    done: false,
    ...overrides,
  };
}

/** Opens the DateTimeField whose name matches, and confirms `localTime`, such as `2026-06-12T17:00`. */
export async function pickDateTime(name: RegExp, localTime: string) {
  fireEvent.press(screen.getByRole('button', {name}));
  fireEvent(
    screen.getByTestId('dateTimePicker'),
    'confirm',
    new Date(localTime),
  );
  await advanceTime();
}
