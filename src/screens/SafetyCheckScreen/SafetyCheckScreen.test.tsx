import {LEO_ID, START_TIME} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {createSafetyCheck} from '@dev/testing/stormFixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {SafetyCheckAnswer} from '@/api/generated';

import SafetyCheckScreen from './SafetyCheckScreen';

const ANSWER_ROUTE = 'PUT /safety-check/answer';
const LEO_IS_SAFE: SafetyCheckAnswer = {
  userId: LEO_ID,
  checkId: 'check',
  status: 'safe',
  answeredAt: START_TIME,
};

async function renderCheck(answers: SafetyCheckAnswer[] = []) {
  const phone = new TestPhone();
  phone.api.respond('GET /safety-check', {check: createSafetyCheck({answers})});
  phone.api.respond(ANSWER_ROUTE);
  return {phone, ...(await renderScreen(phone, SafetyCheckScreen))};
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime();
}

it('sends "Need help" and opens SOS', async () => {
  const {phone, navigations} = await renderCheck();

  await pressButton('Need help');

  expect(phone.api.listRequests(ANSWER_ROUTE)).toMatchObject([
    {body: {checkId: 'check', status: 'needs_help'}},
  ]);
  expect(navigations).toMatchObject([{name: 'Sos'}]);
});

it('shows an offline answer as unsent and sends it on reconnection', async () => {
  const {phone} = await renderCheck();
  await phone.setOnline(false);

  await pressButton("I'm safe");
  expect(screen.getByText(/Not sent yet/)).toBeVisible();
  await advanceTime(60_000);
  await phone.setOnline(true);
  await advanceTime(10_000);

  expect(phone.api.listRequests(ANSWER_ROUTE)).toMatchObject([
    {body: {status: 'safe', answeredAt: '2026-06-10T16:00:00.000Z'}},
  ]);
});

it('asks again when the server refuses an answer', async () => {
  const {phone} = await renderCheck();
  phone.api.refuse(ANSWER_ROUTE, 404, {message: 'Too late.'});

  await pressButton("I'm safe");

  expect(screen.getByText('Too late.')).toBeVisible();
  expect(screen.getByText('Are you safe?')).toBeVisible();
});

it("shows a member's answer live", async () => {
  const {phone} = await renderCheck();
  phone.api.respond('GET /safety-check', {
    check: createSafetyCheck({answers: [LEO_IS_SAFE]}),
  });

  await phone.receiveFrame({
    type: 'resource:changed',
    data: {resource: 'safetyCheck'},
  });

  expect(screen.getByText('Answered just now')).toBeVisible();
  expect(screen.queryByText('No answer')).toBeNull();
});

it.each([
  ['safe', 'No answer'],
  ['needs_help', 'Needs help'],
] as const)(
  'shows the status %s from an earlier check as "%s"',
  async (status, expectedLabel) => {
    await renderCheck([{...LEO_IS_SAFE, status, checkId: 'earlier'}]);

    expect(screen.getByText(expectedLabel)).toBeVisible();
  },
);
