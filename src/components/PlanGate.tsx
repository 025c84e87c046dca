import type {PropsWithChildren} from 'react';

import type {Feature} from '@/api/generated';
import {useHasFeature} from '@/hooks/useCurrentUser';

import Paywall from './plan/Paywall';

/** Replaces a whole screen with the paywall. `children` mount only once the plan has `feature`. */
export default function PlanGate({
  feature,
  children,
}: PropsWithChildren<{feature: Feature}>) {
  return useHasFeature(feature) ? children : <Paywall feature={feature} />;
}
