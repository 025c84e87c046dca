import {
  getActionFromState,
  getStateFromPath,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

import {useRuntime} from '@/runtime/RuntimeProvider';

import {SIGNED_IN_ROUTES} from './routes';
import type {StackParams} from './types';

const LINK_PREFIX = 'porchlight://';

const LINK_CONFIG = {
  screens: {
    Tabs: {
      screens: {
        Map: 'map',
        Routes: 'routes',
        Safety: 'safety',
        Chats: 'chats',
        Calendar: 'calendar',
      },
    },
    ...Object.fromEntries(
      SIGNED_IN_ROUTES.flatMap(({name, path}) => (path ? [[name, path]] : [])),
    ),
  },
};

/** Opens links from the system, notifications and widgets. An unknown link does nothing. */
export function useDeepLinks(): void {
  const {links} = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(
    () =>
      links.setHandler(url => {
        const state = getStateFromPath<StackParams>(
          url.replace(LINK_PREFIX, ''),
          LINK_CONFIG,
        );
        const action = state && getActionFromState(state, LINK_CONFIG);
        if (action) {
          navigation?.dispatch(action);
        }
      }),
    [links, navigation],
  );
}
