export {default} from './TrackersScreen';
