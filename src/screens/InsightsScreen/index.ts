export {default} from './InsightsScreen';
