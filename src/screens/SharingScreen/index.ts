export {default} from './SharingScreen';
