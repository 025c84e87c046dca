export {default} from './AddFlightScreen';
