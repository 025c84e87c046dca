import type {PropsWithChildren} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Services} from '@/services/Services';
import {ServicesProvider} from '@/services/ServicesProvider';

import ThemeProvider from './ThemeProvider';
import ToastHost from './ToastHost';

export default function UiProviders({
  services,
  children,
}: PropsWithChildren<{services: Services}>) {
  return (
    <ServicesProvider value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            {children}
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
