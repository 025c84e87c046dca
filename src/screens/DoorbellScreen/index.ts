export {default} from './DoorbellScreen';
