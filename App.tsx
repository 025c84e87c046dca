import {Suspense} from 'react';

import LaunchView from '@/components/LaunchView';
import UiProviders from '@/components/UiProviders';
import RootNavigator from '@/navigation/RootNavigator';
import type {Runtime} from '@/runtime/Runtime';
import type {Services} from '@/services/Services';

interface AppProps {
  services: Services;
  /** The entry point starts the runtime, so that it also runs when no screen is mounted. */
  runtimePromise: Promise<Runtime>;
}

export default function App({services, runtimePromise}: AppProps) {
  return (
    <UiProviders services={services}>
      <Suspense fallback={<LaunchView />}>
        <RootNavigator runtimePromise={runtimePromise} />
      </Suspense>
    </UiProviders>
  );
}
