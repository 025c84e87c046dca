import {
  createIncomingSosEvent,
  createSosRecipient,
  createTestSosEvent,
  SOS_ID,
  SosTestPhone,
} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';

import {mutedNotificationUrlAtom} from '@/atoms/notifications';

const SOS_DATA = {type: 'sos', alarm: 'true', sosId: SOS_ID};

let phone: SosTestPhone;

const listDisplayed = () => phone.services.notifications.displayed;

function receiveNotification(data: Record<string, string>, id = 'first') {
  return phone.receiveFrame({
    type: 'notification:new',
    data: {id, title: `Title ${id}`, body: 'Body', data},
  });
}

beforeEach(async () => {
  phone = new SosTestPhone();
  phone.services.appState.setForeground(false);
  await phone.start();
});

it.each([
  ['alarms', SOS_DATA],
  ['alarms', {type: 'storm', priority: 'high', alarm: 'true'}],
  ['emergency', {type: 'sos_ended', sosId: SOS_ID}],
  ['warnings', {priority: 'high'}],
  ['messages', {threadId: 'thread'}],
  ['updates', {priority: 'normal'}],
])('uses the %s channel for %j', async (channel, data) => {
  await receiveNotification(data);

  expect(listDisplayed()).toMatchObject([{channel, title: 'Title first'}]);
});

it('does not show a retried notification again', async () => {
  await receiveNotification({});
  await phone.services.notifications.cancel('first');

  await receiveNotification({});

  expect(listDisplayed()).toEqual([]);
});

it("replaces an SOS alert with the event's end", async () => {
  await receiveNotification(SOS_DATA);

  await receiveNotification({type: 'sos_ended', sosId: SOS_ID}, 'second');

  expect(listDisplayed()).toMatchObject([
    {title: 'Title second', action: undefined},
  ]);
});

it('announces an SOS that started while the socket was closed', async () => {
  await phone.setOnline(false);
  phone.event = createIncomingSosEvent();

  await phone.setOnline(true);

  expect(listDisplayed()).toMatchObject([
    {channel: 'alarms', title: 'Maya sent an SOS'},
  ]);
});

it('tells the sender of an unreached contact until the alert arrives', async () => {
  const listTitles = () => listDisplayed().map(({title}) => title);
  const recipients = [createSosRecipient({delivery: 'unreached'})];

  await phone.receiveEvent(createTestSosEvent({recipients}));
  expect(listTitles()).toContain("We couldn't reach Leo");

  await phone.receiveEvent(createTestSosEvent());
  expect(listTitles()).toEqual(['Your SOS is active']);
});

it('acknowledges from the notification', async () => {
  await receiveNotification(SOS_DATA);

  phone.services.notifications.press(listDisplayed()[0]!, 'acknowledgeSos');
  await advanceTime();

  expect(phone.listBodies(`POST /sos/${SOS_ID}/ack`)).toHaveLength(1);
});

it('opens the link of a tapped notification', async () => {
  const openLink = jest.fn();
  phone.runtime?.links.setHandler(openLink);
  await receiveNotification({url: 'porchlight://storms'});

  phone.services.notifications.press(listDisplayed()[0]!);

  expect(openLink).toHaveBeenCalledWith('porchlight://storms');
});

it('mutes the notifications of a screen only in the foreground', async () => {
  const url = 'porchlight://threads/1';
  phone.session.store.set(mutedNotificationUrlAtom, url);

  await receiveNotification({url}, 'background');
  phone.services.appState.setForeground(true);
  await receiveNotification({url}, 'foreground');

  expect(listDisplayed()).toMatchObject([{id: 'background'}]);
});

it('registers the push token once', async () => {
  phone.api.respond('PUT /me/push-device');
  phone.services.notifications.pushToken = 'device-token';

  await phone.restart();
  await phone.setOnline(false);
  await phone.setOnline(true);

  expect(phone.listBodies('PUT /me/push-device')).toEqual([
    {platform: 'android', token: 'device-token'},
  ]);
});
