import type {Services} from '@/services/Services';

import {accelerometer} from './accelerometer';
import {backgroundTracking} from './backgroundTracking';
import {bluetooth} from './bluetooth';
import {companion} from './companion';
import {API_URL} from './config';
import {DateTimePicker} from './dateTimePicker';
import {
  appState,
  device,
  haptics,
  keepAwake,
  speech,
  splashScreen,
} from './device';
import {geolocation} from './geolocation';
import {linking, share} from './linking';
import {map} from './map';
import {network, socket} from './network';
import {notifications} from './notifications';
import {permissions} from './permissions';
import {photos} from './photos';
import {shareTargets} from './shareTargets';
import {storage, tokenStore} from './storage';

export const phoneServices: Services = {
  apiUrl: API_URL,
  httpAdapter: 'xhr',
  accelerometer,
  appState,
  backgroundTracking,
  bluetooth,
  companion,
  device,
  geolocation,
  haptics,
  keepAwake,
  linking,
  map,
  network,
  notifications,
  permissions,
  photos,
  share,
  shareTargets,
  socket,
  speech,
  splashScreen,
  storage,
  tokenStore,
  DateTimePicker,
};
