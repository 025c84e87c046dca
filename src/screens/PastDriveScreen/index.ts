export {default} from './PastDriveScreen';
