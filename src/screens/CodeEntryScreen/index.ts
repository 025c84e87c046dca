export {default} from './CodeEntryScreen';
