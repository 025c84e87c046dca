import {
  CIRCLE_THREAD,
  createChatPhone,
  createMessage,
  createPage,
  listSentDrafts,
} from '@dev/testing/chat';
import {DANA_ID, LEO_ID} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {advanceTime} from '@dev/testing/TestPhone';
import {act, fireEvent, screen} from '@testing-library/react-native';

import ThreadScreen from './ThreadScreen';

const threadId = CIRCLE_THREAD.id;

async function openThread(phone = createChatPhone()) {
  await renderScreen(phone, ThreadScreen, {threadId});
  await advanceTime(100);
  return phone;
}

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime(100);
}

const listReadSequences = phone =>
  phone.services.socket.receivedFrames
    .filter(frame => frame.type === 'message:read')
    .map(frame => frame.data.sequence);

it('shows a message as sending before the server answers', async () => {
  await openThread();

  typeMessage('On my way');
  await pressButton('Send');

  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

it('says that the history is missing above a queued message', async () => {
  const phone = createChatPhone();
  phone.api.refuse('GET /threads/{id}', 503, {});
  await openThread(phone);
  await screen.findByText("That didn't load");

  typeMessage('On my way');
  await pressButton('Send');

  expect(screen.getByText("Can't load earlier messages.")).toBeOnTheScreen();
});

it('shows the reason for a refusal', async () => {
  const phone = await openThread();
  typeMessage('Hello');
  await pressButton('Send');

  await phone.receiveFrame({
    type: 'error',
    data: {id: listSentDrafts(phone)[0].id, status: 409, message: 'She left.'},
  });

  expect(screen.getByText('Not sent. She left.')).toBeOnTheScreen();
});

it('offers to hold a message for a driver', async () => {
  const phone = createChatPhone();
  phone.api.respond('GET /threads/{id}/warnings', {
    warnings: [{displayName: 'Maya', reason: 'driving'}],
  });
  await openThread(phone);

  typeMessage('Buy milk');
  await pressButton('Send when parked');

  expect(listSentDrafts(phone)).toMatchObject([{holdWhileDriving: true}]);
});

it('keeps a draft of over 4,000 characters and says why', async () => {
  await openThread();

  typeMessage('a'.repeat(4001));

  expect(screen.getByText(/up to 4,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('keeps the caption when a photo is over 15 MB', async () => {
  const phone = await openThread();
  phone.services.photos.selection.sizeBytes = 16_000_000;
  typeMessage('Look');

  await pressButton('Attach');
  await pressButton('Choose a photo');

  expect(screen.getByText(/up to 15 MB/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Look')).toBeOnTheScreen();
});

it('resyncs with since after a reconnection', async () => {
  const phone = await openThread(createChatPhone([createMessage(1)]));
  await phone.setOnline(false);
  phone.api.respond('GET /threads/{id}', ({query}) =>
    createPage([createMessage(query.since + 1)]),
  );

  await phone.setOnline(true);

  expect(await screen.findByText('Text 2')).toBeOnTheScreen();
  expect(screen.getByText('Text 1')).toBeOnTheScreen();
});

it('marks the latest message as read', async () => {
  const phone = await openThread(createChatPhone([createMessage(7)]));

  expect(listReadSequences(phone)).toEqual([7]);
});

it('marks nothing as read in the background', async () => {
  const phone = await openThread();
  act(() => phone.services.appState.setForeground(false));

  await phone.receiveFrame({type: 'message:send', data: createMessage(1)});

  expect(listReadSequences(phone)).toEqual([]);
});

it('shows who has read the latest own message', async () => {
  const ownMessage = createMessage(1, {senderId: DANA_ID});
  const phone = await openThread(createChatPhone([ownMessage]));

  await phone.receiveFrame({
    type: 'message:read',
    data: {threadId, userId: LEO_ID, sequence: 1},
  });

  expect(await screen.findByText('Read by Leo')).toBeOnTheScreen();
});

it('saves a photo from its long-press sheet', async () => {
  const phone = await openThread(
    createChatPhone([createMessage(1, {kind: 'photo'})]),
  );

  fireEvent(screen.getByText('Text 1'), 'longPress');
  await pressButton('Save photo');

  expect(phone.services.photos.savedImages).toMatchObject([
    {uri: 'https://porchlight.test/messages/message-1/photo'},
  ]);
});

it('raises no notification for the open thread', async () => {
  const phone = await openThread();
  const data = {url: `porchlight://threads/${threadId}`};

  await phone.receiveFrame({type: 'notification:new', data: {id: '1', data}});

  expect(phone.services.notifications.displayed).toEqual([]);
});
