import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import type {AccountParams, SignedOutParams} from './routes/account';
import type {CalendarParams, CalendarView} from './routes/calendar';
import type {ChatParams} from './routes/chat';
import type {HistoryParams} from './routes/history';
import type {LocationParams} from './routes/location';
import type {PlaceParams} from './routes/place';
import type {ProtectionParams} from './routes/protection';
import type {RoutingParams} from './routes/routing';
import type {ScoreParams} from './routes/score';
import type {SosParams} from './routes/sos';
import type {StormParams} from './routes/storm';
import type {TrackerParams} from './routes/tracker';
import type {TravelParams} from './routes/travel';

export type TabParams = {
  Map: undefined;
  Routes: undefined;
  Safety: undefined;
  Chats: undefined;
  Calendar: {view?: CalendarView} | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & SignedOutParams &
  AccountParams &
  CalendarParams &
  ChatParams &
  HistoryParams &
  LocationParams &
  PlaceParams &
  ProtectionParams &
  RoutingParams &
  ScoreParams &
  SosParams &
  StormParams &
  TrackerParams &
  TravelParams;

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type StackRoute = {
  [Name in keyof StackParams]: {
    name: Name;
    component: ComponentType<StackScreenProps<Name>>;
    /** The deep link after `porchlight://`, such as `threads/:threadId`. */
    path?: string;
  };
}[keyof StackParams];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
