export {default} from './ThreadScreen';
