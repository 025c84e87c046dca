import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import type {StackParams, StackRoute} from './types';

const Stack = createNativeStackNavigator<StackParams>();

interface Props {
  routes: StackRoute[];
  /** Defaults to the first route. */
  initialRouteName?: keyof StackParams;
}

/** No route is a native modal, because one would cover the crash prompt and an incoming SOS. */
export default function StackNavigator({routes, initialRouteName}: Props) {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{headerShown: false}}>
      {routes.map(({name, component}) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
