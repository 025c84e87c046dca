import type {SignInResult} from '@/api/generated';
import {isOnboardingPendingAtom} from '@/atoms/onboarding';
import {useRuntime} from '@/runtime/RuntimeProvider';
import {useServices} from '@/services/ServicesProvider';

const MAX_DEVICE_NAME_LENGTH = 100;

/** Returns a function that obtains a token from `authenticate` and starts the session. */
export function useSignIn() {
  const runtime = useRuntime();
  const {device} = useServices();

  return async (
    authenticate: (deviceName: string) => Promise<SignInResult>,
  ) => {
    const deviceName = await device.getName();
    const result = await authenticate(
      deviceName.slice(0, MAX_DEVICE_NAME_LENGTH),
    );
    // The listener runs before React renders the session, so the map does not appear first.
    const unsubscribe = runtime.sessionChanges.subscribe(() =>
      runtime.getSession()?.store.set(isOnboardingPendingAtom, true),
    );
    await runtime.signIn(result).finally(unsubscribe);
  };
}
