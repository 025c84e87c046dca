import {createApiClient} from '@/api/client';
import {SIGNED_IN_ROUTES} from '@/navigation/routes';

import {createDeviceFakes} from '../fakes/createDeviceFakes';
import {FontScaleEmulator} from '../preview/FontScaleEmulator';
import {API_URL} from '../preview/services/apiProxy';
import {BrowserTokenStore} from '../preview/services/storage';
import {Movement} from './Movement';
import {restorePhoneState, savePhoneState} from './phoneState';
import {takeOverDemoMember} from './takeOverDemoMember';

/** The fakes of this tab's phone, which the panel and the e2e tests drive. */
export function createSimulator() {
  const fakes = createDeviceFakes();
  const tokenStore = new BrowserTokenStore();
  const movement = new Movement(fakes.geolocation);

  restorePhoneState(fakes);
  window.addEventListener('pagehide', () => {
    movement.stop();
    savePhoneState(fakes);
  });
  takeOverDemoMember(tokenStore, fakes.geolocation);

  const userApi = createApiClient(
    {apiUrl: API_URL, httpAdapter: 'xhr'},
    {getToken: () => tokenStore.token ?? '', onRejected: () => {}},
  );

  return {
    ...fakes,
    fontScaleEmulator: new FontScaleEmulator(),
    /** The path pattern of each stack screen that a `porchlight://` link opens. */
    linkPaths: SIGNED_IN_ROUTES.flatMap(route => route.path ?? []),
    movement,
    tokenStore,
    /** Calls the API as the signed-in user, also while the phone is offline. */
    userApi,
  };
}

export type Simulator = ReturnType<typeof createSimulator>;

declare global {
  interface Window {
    simulator: Simulator;
  }
}
