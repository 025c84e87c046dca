export {default} from './PlannedTripScreen';
