import {useAtomValue} from 'jotai';

import {isOnboardingPendingAtom} from '@/atoms/onboarding';
import OnboardingScreen from '@/screens/OnboardingScreen';

import TabNavigator from './TabNavigator';

/** Onboarding replaces only the tabs, so an SOS or invite link still opens above it. */
export default function OnboardingGate() {
  return useAtomValue(isOnboardingPendingAtom) ? (
    <OnboardingScreen />
  ) : (
    <TabNavigator />
  );
}
