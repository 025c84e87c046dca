import Geolocation from '@react-native-community/geolocation';

import type {GeolocationService} from '@/services/location';

import {toFix, toGeolocationFailure} from './conversions/location';

// There is no one-shot request, because on iOS getCurrentPosition ends an active watch.
export const geolocation: GeolocationService = {
  watchPosition({isHighAccuracy, intervalMs}, onFix, onFailure) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: true,
      locationProvider: 'playServices',
    });
    const watchId = Geolocation.watchPosition(
      position => {
        const fix = toFix(position);
        if (fix) {
          onFix(fix);
        }
      },
      error => onFailure(toGeolocationFailure(error)),
      {
        enableHighAccuracy: isHighAccuracy,
        interval: intervalMs,
        maximumAge: intervalMs,
        // With the default of 100 m, a stationary phone would become stale.
        distanceFilter: 0,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
