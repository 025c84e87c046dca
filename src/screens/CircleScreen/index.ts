export {default} from './CircleScreen';
