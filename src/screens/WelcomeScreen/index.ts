export {default} from './WelcomeScreen';
