export {default} from './EventScreen';
