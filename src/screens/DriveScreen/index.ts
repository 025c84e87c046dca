export {default} from './DriveScreen';
