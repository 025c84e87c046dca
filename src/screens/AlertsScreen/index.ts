export {default} from './AlertsScreen';
