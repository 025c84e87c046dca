export {default} from './TrackerGuidanceScreen';
