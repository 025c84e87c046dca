export {default} from './SpotsScreen';
