export {default} from './ChangePasswordScreen';
