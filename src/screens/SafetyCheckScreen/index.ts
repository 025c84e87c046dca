export {default} from './SafetyCheckScreen';
