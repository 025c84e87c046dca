export {default} from './OnboardingScreen';
