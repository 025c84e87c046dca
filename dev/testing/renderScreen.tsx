import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {Text} from 'react-native';

import UiProviders from '@/components/UiProviders';
import {ConfirmProvider} from '@/modals/ConfirmProvider';
import {RuntimeProvider} from '@/runtime/RuntimeProvider';
import {SessionProvider} from '@/runtime/SessionProvider';

import {advanceTime, type TestPhone} from './TestPhone';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders one screen or component, starting `phone` if needed. Going back shows "Previous screen".
 * `navigations` lists the `{name, params}` of every other navigation.
 */
export async function renderScreen(
  phone: TestPhone,
  component: ComponentType<never>,
  params?: object,
) {
  const runtime = phone.runtime ?? (await phone.start());
  const navigations: unknown[] = [];
  render(
    <UiProviders services={phone.services}>
      <RuntimeProvider value={runtime}>
        <SessionProvider session={runtime.getSession()}>
          <NavigationContainer
            initialState={{
              routes: [{name: 'Previous'}, {name: 'Tested', params}],
            }}
            onUnhandledAction={({payload}) => navigations.push(payload)}>
            <ConfirmProvider>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="Previous" component={PreviousScreen} />
                <Stack.Screen
                  name="Tested"
                  component={component as ComponentType}
                />
              </Stack.Navigator>
            </ConfirmProvider>
          </NavigationContainer>
        </SessionProvider>
      </RuntimeProvider>
    </UiProviders>,
  );
  await advanceTime();
  return {navigations};
}
