export {default} from './SafetyScreen';
