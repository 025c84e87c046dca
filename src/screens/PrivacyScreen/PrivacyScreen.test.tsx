import {LEO_ID, MAYA_ID} from '@dev/testing/fixtures';
import {respondWithGrants} from '@dev/testing/locationFixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import type {AccessLogEntry} from '@/api/generated';

import PrivacyScreen from './PrivacyScreen';

async function renderPrivacy(viewerIds: string[], entries: AccessLogEntry[]) {
  const phone = new TestPhone();
  respondWithGrants(phone, viewerIds);
  phone.api.respond('GET /me/access-log', {entries});
  await renderScreen(phone, PrivacyScreen);
  return phone;
}

it('lists only the members who can see the user now', async () => {
  await renderPrivacy([LEO_ID], []);

  expect(screen.getByText('Leo')).toBeOnTheScreen();
  expect(screen.queryByText('Maya')).toBeNull();
});

it('says so when no one has access', async () => {
  await renderPrivacy([], []);

  expect(screen.getByText('No one')).toBeOnTheScreen();
  expect(screen.getByText('No one in the last 30 days.')).toBeOnTheScreen();
});

it('groups the access log by day', async () => {
  await renderPrivacy(
    [],
    [
      {viewerId: LEO_ID, displayName: 'Leo', date: '2026-06-10'},
      {viewerId: MAYA_ID, displayName: 'Maya', date: '2026-06-10'},
      {viewerId: MAYA_ID, displayName: 'Maya', date: '2026-06-08'},
    ],
  );

  const actual = screen
    .getAllByText(/Today|Jun|Maya/)
    .map(text => text.props.children);
  expect(actual).toEqual(['Today', 'Leo and Maya', 'Mon, Jun 8', 'Maya']);
});

it('says that viewers keep the last location until an offline pause is saved', async () => {
  const phone = await renderPrivacy([LEO_ID], []);
  await phone.setOnline(false);

  fireEvent.press(screen.getByRole('switch', {name: 'Pause sharing'}));

  expect(
    screen.getByText('Sees your last location until your change is saved'),
  ).toBeOnTheScreen();
});
