import {createPersistedAtom} from './createPersistedAtom';

export const isOnboardingPendingAtom = createPersistedAtom(
  'isOnboardingPending',
  false,
);
