export {default} from './FlightsScreen';
