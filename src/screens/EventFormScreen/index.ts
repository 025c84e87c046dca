export {default} from './EventFormScreen';
