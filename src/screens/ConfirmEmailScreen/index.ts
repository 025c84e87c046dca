export {default} from './ConfirmEmailScreen';
