export {default} from './SignUpScreen';
