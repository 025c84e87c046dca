import {DANA_ID, LEO_ID, START_TIME} from '@dev/testing/fixtures';
import {
  createSafetyCheck,
  createStormReport,
  createTornadoWarning,
} from '@dev/testing/stormFixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';

import type {SafetyCheck, StormFeature} from '@/api/generated';

const CALL_FOR_HELP = createSafetyCheck({
  requesterId: DANA_ID,
  answers: [
    {
      userId: LEO_ID,
      checkId: 'check',
      status: 'needs_help',
      answeredAt: START_TIME,
    },
  ],
});

let phone: TestPhone;

const listTitles = () =>
  phone.services.notifications.displayed.map(({title}) => title);

async function reconnectTo(features: StormFeature[], check?: SafetyCheck) {
  await phone.setOnline(false);
  phone.api.respond('GET /storms', createStormReport({features}));
  phone.api.respond('GET /safety-check', {check});
  await phone.setOnline(true);
  await advanceTime(5000);
}

function receiveNotification(data: Record<string, string>) {
  return phone.receiveFrame({
    type: 'notification:new',
    data: {id: 'first', title: 'From the server', body: '', data},
  });
}

beforeEach(async () => {
  phone = new TestPhone();
  phone.services.appState.setForeground(false);
  await phone.start();
});

it('announces a warning that was issued while the socket was closed', async () => {
  await reconnectTo([createTornadoWarning({memberIdsInPath: [DANA_ID]})]);

  expect(phone.services.notifications.displayed).toMatchObject([
    {
      channel: 'alarms',
      title: 'Tornado Warning',
      body: "Shelter now on the lowest floor, away from windows. You're in the warning area.",
    },
  ]);
});

it('does not announce a warning again after a restart', async () => {
  await reconnectTo([createTornadoWarning()]);
  await phone.services.notifications.cancel('tornado');

  await phone.restart();
  await advanceTime(5000);

  expect(listTitles()).toEqual([]);
});

it('does not announce a warning that is only nearby', async () => {
  await reconnectTo([createTornadoWarning({coversHome: false})]);

  expect(listTitles()).toEqual([]);
});

it('leaves a phone with a push token to the gateway', async () => {
  phone.api.respond('PUT /me/push-device');
  phone.services.notifications.pushToken = 'device-token';

  await reconnectTo([createTornadoWarning()]);

  expect(listTitles()).toEqual([]);
});

it.each([
  ['Are you safe?', createSafetyCheck()],
  ['Leo needs help', CALL_FOR_HELP],
])('announces a missed "%s"', async (expectedTitle, check) => {
  await reconnectTo([], check);

  expect(listTitles()).toEqual([expectedTitle]);
});

it('does not repeat a warning that the server delivered', async () => {
  await receiveNotification({stormId: 'tornado'});

  await reconnectTo([createTornadoWarning()]);

  expect(listTitles()).toEqual(['From the server']);
});

it('does not repeat a call for help that the server delivered', async () => {
  await receiveNotification({
    checkId: 'check',
    memberId: LEO_ID,
    status: 'needs_help',
  });

  await reconnectTo([], CALL_FOR_HELP);

  expect(listTitles()).toEqual(['From the server']);
});
