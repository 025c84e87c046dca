export {default} from './ChatSearchScreen';
