import {CIRCLE_THREAD, createChatPhone} from '@dev/testing/chat';
import {renderScreen} from '@dev/testing/renderScreen';
import {fireEvent, screen} from '@testing-library/react-native';

import {draftsAtom} from '@/atoms/chat';

import ShareToChatScreen from './ShareToChatScreen';

let phone;

const getDraft = () => phone.session.store.get(draftsAtom)[CIRCLE_THREAD.id];

beforeEach(async () => {
  phone = createChatPhone();
  await phone.start();
});

it("adds a place to the chosen thread's draft", async () => {
  const place = {name: 'Stead Park', lat: 38.91, lng: -77.04};
  await renderScreen(phone, ShareToChatScreen, {place});

  fireEvent.press(screen.getByText('Rivera family'));

  expect(getDraft().attachments).toEqual([{place}]);
});

it("adds another app's text to the chosen thread's draft", async () => {
  phone.services.shareTargets.receiveShare({kind: 'text', text: 'A link'});
  await renderScreen(phone, ShareToChatScreen);

  fireEvent.press(screen.getByText('Rivera family'));

  expect(getDraft().body).toBe('A link');
});

it('adds a share to a direct target once, also across a restart', async () => {
  const content = {kind: 'text', text: 'A link'};
  phone.services.shareTargets.receiveShare(content, CIRCLE_THREAD.id);

  await phone.restart();

  expect(getDraft().body).toBe('A link');
});

it('explains an unsupported file', async () => {
  phone.services.shareTargets.receiveShare({kind: 'unsupported'});

  await renderScreen(phone, ShareToChatScreen);

  expect(screen.getByText("That file can't be shared")).toBeOnTheScreen();
});
