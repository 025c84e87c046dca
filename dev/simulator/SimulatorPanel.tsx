import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useReducer} from 'react';

import {AccountsControls} from './controls/AccountsControls';
import {CalendarControls} from './controls/CalendarControls';
import {ChatControls} from './controls/ChatControls';
import {DeviceControls} from './controls/DeviceControls';
import {HistoryControls} from './controls/HistoryControls';
import {MovementControls} from './controls/MovementControls';
import {NativeControls} from './controls/NativeControls';
import {NotificationControls} from './controls/NotificationControls';
import {PermissionControls} from './controls/PermissionControls';
import {PhoneOutput} from './controls/PhoneOutput';
import {PlacesControls} from './controls/PlacesControls';
import {RoutingControls} from './controls/RoutingControls';
import {ServerOutput} from './controls/ServerOutput';
import {SignInControls} from './controls/SignInControls';
import {SosControls} from './controls/SosControls';
import {StormsControls} from './controls/StormsControls';
import {TrackersControls} from './controls/TrackersControls';
import {TravelControls} from './controls/TravelControls';
import type {Simulator} from './createSimulator';
import type {Demo} from './devApi';
import {SimulatorProvider} from './SimulatorProvider';
import {useDevQuery} from './useDevQuery';

const RENDER_INTERVAL_MS = 500;

const queryClient = new QueryClient();

interface Props {
  simulator: Simulator;
}

// The fakes are plain mutable objects, so the controls render after each input and on a timer.
function ControlList({simulator}: Props) {
  const {data: demo} = useDevQuery<Demo>('/demo');
  const [, forceRender] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!demo) {
    return <p>Waiting for the dev server…</p>;
  }
  return (
    <SimulatorProvider value={{...simulator, demo}}>
      <div onChange={forceRender}>
        <SignInControls />
        <NotificationControls />
        <MovementControls />
        <DeviceControls />
        <PermissionControls />
        <SosControls />
        <StormsControls />
        <RoutingControls />
        <TrackersControls />
        <PlacesControls />
        <ChatControls />
        <CalendarControls />
        <TravelControls />
        <HistoryControls />
        <AccountsControls />
        <NativeControls />
        <PhoneOutput />
        <ServerOutput />
      </div>
    </SimulatorProvider>
  );
}

export function SimulatorPanel({simulator}: Props) {
  return (
    <QueryClientProvider client={queryClient}>
      <ControlList simulator={simulator} />
    </QueryClientProvider>
  );
}
