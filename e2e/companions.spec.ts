import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

function readSnapshot(phone: Phone) {
  return phone.simulate(({companion}) => companion.snapshot);
}

test('the widget drops a member who turns the grant off', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  await teen.setHome(server.landmarks.home);
  await teen.setGrant(parent, true);
  await teen.sendPing(server.landmarks.home);
  const phone = await openPhone(parent);
  const readStatus = async () =>
    (await readSnapshot(phone))?.rows.find(row => row.title === 'Maya')?.status;
  await expect.poll(readStatus).toBe('Home');

  await teen.setGrant(parent, false);

  await expect.poll(readStatus).toBe('Not sharing with you');
});

test('an SOS from the watch shows who responds', async ({
  server,
  openPhone,
}) => {
  const {parent, teen} = await server.createFamily();
  await teen.api.put('/sos/contacts', {body: {contactIds: [parent.id]}});
  const phone = await openPhone(teen);
  const readStatus = async () => (await readSnapshot(phone))?.sosStatus;

  await phone.simulate(({companion}) => companion.sendSos());
  await expect.poll(readStatus).toBe('SOS sent. No answer yet.');
  const {events} = await parent.api.get('/sos');
  await parent.api.post('/sos/{id}/ack', {path: {id: events[0]!.id}});

  await expect.poll(readStatus).toBe('Dana is responding.');
});
