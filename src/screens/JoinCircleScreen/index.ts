export {default} from './JoinCircleScreen';
