import {
  DANA_ID,
  HOME,
  LEO_ID,
  MAYA_ID,
  START_TIME,
} from '@dev/testing/fixtures';
import {
  createTestSosEvent,
  SOS_ID,
  SosTestPhone,
} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';

import type {WatchCommand} from '@/services/companion';

import {startCheckIn} from '../sos/checkInActions';
import {stopSos} from '../sos/stopSos';

const SOS_COMMAND: WatchCommand = {
  id: SOS_ID,
  type: 'sendSos',
  userId: DANA_ID,
  createdAtMs: Date.parse(START_TIME),
};

async function startPhone() {
  const phone = new SosTestPhone();
  await phone.start();
  phone.services.geolocation.setPosition(HOME);
  return {phone, watch: phone.services.companion};
}

async function sendCommand({services}: SosTestPhone, command: WatchCommand) {
  services.companion.commands.emit(command);
  await advanceTime();
}

it("raises an SOS at the phone's position", async () => {
  const {phone, watch} = await startPhone();

  await sendCommand(phone, SOS_COMMAND);

  expect(phone.listBodies('POST /sos')).toMatchObject([{id: SOS_ID, ...HOME}]);
  expect(watch.snapshot).toMatchObject({
    sosStatus: 'SOS sent. No answer yet.',
    handledCommandIds: [SOS_ID],
  });
});

it('delivers a command that arrived before the app started', async () => {
  const phone = new SosTestPhone();
  await sendCommand(phone, SOS_COMMAND);

  await phone.start();

  expect(phone.listBodies('POST /sos')).toMatchObject([{id: SOS_ID}]);
});

it('gives a late SOS its original time and no position', async () => {
  const {phone} = await startPhone();

  await sendCommand(phone, {
    ...SOS_COMMAND,
    createdAtMs: Date.parse('2026-06-10T15:30:00Z'),
  });

  const [body] = phone.listBodies('POST /sos');
  expect(body).toHaveProperty('startedAt', '2026-06-10T15:30:00.000Z');
  expect(body).not.toHaveProperty('lat');
});

it('ignores a second copy of a command after Stop and a restart', async () => {
  const {phone} = await startPhone();
  await sendCommand(phone, SOS_COMMAND);
  stopSos(phone.session);
  await phone.restart();

  await sendCommand(phone, SOS_COMMAND);

  expect(phone.listBodies('POST /sos')).toHaveLength(1);
});

it("ignores a previous user's command", async () => {
  const {phone} = await startPhone();

  await sendCommand(phone, {...SOS_COMMAND, userId: MAYA_ID});

  expect(phone.listBodies('POST /sos')).toEqual([]);
});

it('reports an SOS as unsent while the phone is offline', async () => {
  const {phone, watch} = await startPhone();
  await phone.setOnline(false);

  await sendCommand(phone, SOS_COMMAND);

  expect(watch.snapshot?.sosStatus).toBe(
    'SOS not sent yet. Your phone keeps trying.',
  );
});

it('reports an SOS that the server refused', async () => {
  const {phone, watch} = await startPhone();
  phone.api.refuse('POST /sos', 400);

  await sendCommand(phone, SOS_COMMAND);

  expect(watch.snapshot?.sosStatus).toBe(
    'SOS not sent. Use your phone to text or call for help.',
  );
});

it('reports an SOS that reached no one', async () => {
  const {phone, watch} = await startPhone();

  await phone.receiveEvent(createTestSosEvent({recipients: []}));

  expect(watch.snapshot?.sosStatus).toBe(
    'You have no SOS contacts. Call for help.',
  );
});

it('names the contact who is responding', async () => {
  const {phone, watch} = await startPhone();
  const acks = [{sosId: SOS_ID, contactId: LEO_ID, at: START_TIME}];

  await phone.receiveEvent(createTestSosEvent({state: 'acknowledged', acks}));

  expect(watch.snapshot?.sosStatus).toBe('Leo is responding.');
});

it('shows the deadline of a safety timer', async () => {
  const {phone, watch} = await startPhone();

  const id = startCheckIn(phone.session, {kind: 'timer', timeoutS: 1800});

  expect(watch.snapshot?.checkIn).toEqual({
    id,
    prompt: 'Check in by Wed 12:30 PM',
  });
});

it('shows a crash prompt ahead of a safety timer', async () => {
  const {phone, watch} = await startPhone();
  startCheckIn(phone.session, {kind: 'timer', timeoutS: 30});

  await phone.simulateCrash();

  expect(watch.snapshot?.checkIn?.prompt).toBe('Were you in a crash?');
});

it('alerts no one after "I\'m OK" on the watch', async () => {
  const {phone, watch} = await startPhone();
  await phone.simulateCrash();

  watch.confirmCheckIn(watch.snapshot?.checkIn?.id ?? '');
  await advanceTime(61_000);

  expect(phone.listBodies('POST /check-ins/{id}/confirm')).toHaveLength(1);
  expect(phone.listBodies('POST /sos')).toEqual([]);
});
