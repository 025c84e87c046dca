export {default} from './PhotoScreen';
