export {default} from './DeleteAccountScreen';
