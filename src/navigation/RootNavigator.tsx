import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {use, useMemo, useSyncExternalStore} from 'react';

import FontScaleLimit from '@/components/FontScaleLimit';
import {useColors} from '@/hooks/useColors';
import {ConfirmProvider} from '@/modals/ConfirmProvider';
import EmergencyOverlays from '@/modals/EmergencyOverlays';
import type {Runtime} from '@/runtime/Runtime';
import {RuntimeProvider} from '@/runtime/RuntimeProvider';
import {SessionProvider} from '@/runtime/SessionProvider';
import {useServices} from '@/services/ServicesProvider';

import {SIGNED_OUT_ROUTES} from './routes/account';
import SignedInStack from './SignedInStack';
import StackNavigator from './StackNavigator';

interface Props {
  runtimePromise: Promise<Runtime>;
}

export default function RootNavigator({runtimePromise}: Props) {
  const runtime = use(runtimePromise);
  const {splashScreen} = useServices();
  const theme = useNavigationTheme();
  const session = useSyncExternalStore(
    runtime.sessionChanges.subscribe,
    runtime.getSession,
  );
  return (
    <RuntimeProvider value={runtime}>
      <SessionProvider session={session}>
        <NavigationContainer
          theme={theme}
          documentTitle={{enabled: false}}
          onReady={() => splashScreen.hide()}>
          <ConfirmProvider>
            {session ? (
              <SignedInStack />
            ) : (
              <StackNavigator routes={SIGNED_OUT_ROUTES} />
            )}
          </ConfirmProvider>
          {/* Last, so that they cover every screen and sheet. */}
          <FontScaleLimit>{session && <EmergencyOverlays />}</FontScaleLimit>
        </NavigationContainer>
      </SessionProvider>
    </RuntimeProvider>
  );
}

function useNavigationTheme(): Theme {
  const {surface, border, primary, text, sos} = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        background: surface,
        card: surface,
        notification: sos,
        border,
        primary,
        text,
      },
    }),
    [surface, border, primary, text, sos],
  );
}
