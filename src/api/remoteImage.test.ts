import {Platform} from 'react-native';

import {resolveImage} from './remoteImage';

const SESSION = {services: {apiUrl: 'https://api.test'}, getToken: () => 'abc'};
const EXPECTED_REQUEST = {
  uri: 'https://api.test/avatars/1',
  headers: {Authorization: 'Bearer abc'},
};

afterEach(() => jest.restoreAllMocks());

it('adds the token to an image request on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(resolveImage(SESSION, '/avatars/1')).toEqual(EXPECTED_REQUEST);
});

it('wraps the request in an array on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(resolveImage(SESSION, '/avatars/1')).toEqual([EXPECTED_REQUEST]);
});
