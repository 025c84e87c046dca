/* eslint-env jest */
import '@shopify/flash-list/jestSetup';

import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

import {START_TIME} from './fixtures';

// Both mocks are the libraries' own.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Node reads its locale from the environment before any configuration runs.
jest.mock('@/domain/locale', () => ({
  ...jest.requireActual('@/domain/locale'),
  DEVICE_REGION: 'US',
  USES_MILES: true,
  USES_FAHRENHEIT: true,
  USES_24_HOUR_CLOCK: false,
}));

setUpTests();
notifyManager.setNotifyFunction(notify => act(notify));
// In simulated time. It covers the API client's retries.
configure({asyncUtilTimeout: 5000});

beforeEach(() => {
  jest.useFakeTimers({now: new Date(START_TIME)});
});
