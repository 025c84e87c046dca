export {default} from './SosScreen';
