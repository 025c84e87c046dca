import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useState} from 'react';

import {permissionsAtom} from '@/atoms/device';
import {isOnboardingPendingAtom} from '@/atoms/onboarding';
import {getHome} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import type {PermissionName} from '@/services/permissions';

import {findPendingStep} from './permissionSteps';
import HomeStep from './sections/HomeStep';
import PermissionStep from './sections/PermissionStep';

/** Asks only for what is missing, so a returning user on the same phone goes straight to the map. */
export default function OnboardingScreen() {
  const setIsPending = useSetAtom(isOnboardingPendingAtom);
  const [answeredNames, setAnsweredNames] = useState<PermissionName[]>([]);
  const step = findPendingStep(useAtomValue(permissionsAtom), answeredNames);
  const isComplete = getHome(useCurrentUser()) !== null && !step;

  useEffect(() => {
    if (isComplete) {
      setIsPending(false);
    }
  }, [isComplete, setIsPending]);

  if (step) {
    return (
      <PermissionStep
        key={step.name}
        step={step}
        onAnswer={() => setAnsweredNames(names => [...names, step.name])}
      />
    );
  }
  return isComplete ? null : <HomeStep onSkip={() => setIsPending(false)} />;
}
