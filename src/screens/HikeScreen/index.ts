export {default} from './HikeScreen';
