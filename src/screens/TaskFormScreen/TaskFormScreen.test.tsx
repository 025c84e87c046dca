import {createTask, pickDateTime} from '@dev/testing/calendarFixtures';
import {MAYA_ID} from '@dev/testing/fixtures';
import {pressButton} from '@dev/testing/pressButton';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {Task} from '@/api/generated';

import TaskFormScreen from './TaskFormScreen';

async function renderForm(task?: Task) {
  const phone = new TestPhone();
  phone.api.respond('PUT /tasks/{id}');
  phone.api.respond('DELETE /tasks/{id}');
  await renderScreen(phone, TaskFormScreen, {task});
  return phone.api;
}

it('sends the local due date when UTC is already on the next day', async () => {
  const api = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Task'), 'Dishes');
  fireEvent.press(screen.getByRole('radio', {name: 'Maya'}));
  await pickDateTime(/^Due date/, '2026-06-12T23:30');

  await pressButton('Save');

  expect(api.listRequests('PUT /tasks/{id}')).toMatchObject([
    {body: {title: 'Dishes', assigneeId: MAYA_ID, due: '2026-06-12'}},
  ]);
});

it('removes the assignee and the due date', async () => {
  const api = await renderForm(
    createTask({assigneeId: MAYA_ID, due: '2026-06-12'}),
  );
  fireEvent.press(screen.getByRole('radio', {name: 'Anyone'}));
  await pressButton('Remove the due date');

  await pressButton('Save');

  expect(api.listRequests('PUT /tasks/dishes')[0]?.body).toEqual({
    title: 'Dishes',
  });
});

it('deletes a task only after confirmation', async () => {
  const api = await renderForm(createTask());

  await pressButton('Delete task');
  expect(api.listRequests('DELETE /tasks/dishes')).toEqual([]);
  await pressButton('Delete');

  expect(api.listRequests('DELETE /tasks/dishes')).toHaveLength(1);
});
