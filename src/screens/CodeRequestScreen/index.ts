export {default} from './CodeRequestScreen';
