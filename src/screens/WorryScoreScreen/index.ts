export {default} from './WorryScoreScreen';
