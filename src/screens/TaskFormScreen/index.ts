export {default} from './TaskFormScreen';
