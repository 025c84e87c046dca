export {default} from './TrackerScreen';
