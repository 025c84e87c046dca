export {default} from './CreateCircleScreen';
