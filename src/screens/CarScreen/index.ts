export {default} from './CarScreen';
