export {default} from './NewHikeScreen';
