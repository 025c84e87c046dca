export {default} from './LinkDoorbellScreen';
