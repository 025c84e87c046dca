export {default} from './SafetyTimerScreen';
