export {default} from './TripsScreen';
