export {default} from './SosAlertScreen';
