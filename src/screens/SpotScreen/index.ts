export {default} from './SpotScreen';
