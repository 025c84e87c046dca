export {default} from './ExternalSosContactScreen';
