import 'react-native-get-random-values';
import './global.css';

import {AppRegistry} from 'react-native';

import {phoneServices} from '@/adapters/phoneServices';
import {registerBackgroundHandlers} from '@/adapters/registerBackgroundHandlers';
import {startRuntime} from '@/runtime/Runtime';

import App from './App';
import {name as appName} from './app.json';

// This file also runs when the system launches the app without a screen.
registerBackgroundHandlers();
const runtimePromise = startRuntime(phoneServices);

function PhoneApp() {
  return <App services={phoneServices} runtimePromise={runtimePromise} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
