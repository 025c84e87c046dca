export {default} from './SosContactsScreen';
