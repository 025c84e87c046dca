import {createEvent, createTask} from '@dev/testing/calendarFixtures';
import {DANA_ID, MAYA_ID} from '@dev/testing/fixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {CalendarEvent, Task} from '@/api/generated';

import CalendarScreen from './CalendarScreen';

async function renderEvents(view: string, events: CalendarEvent[]) {
  const phone = new TestPhone();
  phone.api.respond('GET /events', {events});
  return {phone, ...(await renderScreen(phone, CalendarScreen, {view}))};
}

async function renderTasks(tasks: Task[]) {
  const phone = new TestPhone();
  phone.api.respond('GET /tasks', {tasks});
  phone.api.respond('PUT /tasks/{id}/done');
  await renderScreen(phone, CalendarScreen, {view: 'tasks'});
  return phone;
}

function createEventLeavingAt(leaveBy: string) {
  return createEvent({leaveByStatus: 'known', leaveBy, etaS: 900});
}

it('offers a circle to a solo user', async () => {
  const {navigations} = await renderScreen(
    new TestPhone({circle: null}),
    CalendarScreen,
  );

  await pressButton('Create or join a circle');

  expect(navigations).toMatchObject([{name: 'Circle'}]);
});

describe('agenda', () => {
  it("shows another member's new event live", async () => {
    const {phone} = await renderEvents('agenda', []);
    expect(screen.getByText('Nothing coming up')).toBeVisible();

    phone.api.respond('GET /events', {events: [createEvent()]});
    await phone.receiveFrame({
      type: 'resource:changed',
      data: {resource: 'events'},
    });

    expect(screen.getByText('5 PM – 6 PM · Stead Park')).toBeVisible();
  });

  it('refreshes the leave-by time each minute', async () => {
    const {phone} = await renderEvents('agenda', [
      createEventLeavingAt('2026-06-10T20:35:00Z'),
    ]);
    expect(screen.getByText('Leave by 4:35 PM')).toBeVisible();

    phone.api.respond('GET /events', {
      events: [createEventLeavingAt('2026-06-10T20:20:00Z')],
    });
    await advanceTime(61_000);

    expect(screen.getByText('Leave by 4:20 PM')).toBeVisible();
  });

  it('says "Leave now" once the leave-by time has passed, offline too', async () => {
    const {phone} = await renderEvents('agenda', [
      createEventLeavingAt('2026-06-10T16:00:20Z'),
    ]);
    await phone.setOnline(false);

    await advanceTime(30_000);

    expect(screen.getByText('Leave now')).toBeVisible();
  });
});

describe('month', () => {
  it('lists the events of the selected day', async () => {
    await renderEvents('month', [
      createEvent({start: '2026-06-12T21:00:00Z', end: '2026-06-12T22:00:00Z'}),
    ]);
    expect(screen.queryByText('Soccer')).toBeNull();

    fireEvent.press(screen.getByLabelText('Friday, June 12, 1 event'));

    expect(screen.getByText('Soccer')).toBeVisible();
  });

  it('starts a new event on the selected day', async () => {
    const {navigations} = await renderEvents('month', []);
    await pressButton('Next month');
    fireEvent.press(screen.getByLabelText('Saturday, July 4'));

    await pressButton('New event');

    expect(navigations).toMatchObject([
      {name: 'EventForm', params: {date: '2026-07-04'}},
    ]);
  });
});

describe('tasks', () => {
  it.each([
    ['2026-06-09', 'Maya · Yesterday · Overdue'],
    ['2026-06-10', 'Maya · Today'],
    ['2026-06-12', 'Maya · Fri, Jun 12'],
  ])('shows the due date %s as "%s" west of UTC', async (due, expected) => {
    await renderTasks([createTask({assigneeId: MAYA_ID, due})]);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('shows an offline toggle at once and sends it on reconnection', async () => {
    const phone = await renderTasks([createTask()]);
    await phone.setOnline(false);

    fireEvent.press(screen.getByRole('checkbox', {name: 'Dishes'}));
    expect(screen.getByRole('checkbox', {name: 'Dishes'})).toBeChecked();
    await advanceTime(10_000);
    await phone.setOnline(true);
    await advanceTime(10_000);

    expect(phone.api.listRequests('PUT /tasks/dishes/done')).toMatchObject([
      {body: {done: true}},
    ]);
  });

  it("filters by the user's own tasks", async () => {
    await renderTasks([
      createTask(),
      createTask({id: 'form', title: 'Sign the form', assigneeId: DANA_ID}),
    ]);

    fireEvent.press(screen.getByRole('radio', {name: 'Mine'}));

    expect(screen.getByText('Sign the form')).toBeVisible();
    expect(screen.queryByText('Dishes')).toBeNull();
  });
});
