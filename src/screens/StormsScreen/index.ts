export {default} from './StormsScreen';
