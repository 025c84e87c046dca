export {default} from './DevicesScreen';
