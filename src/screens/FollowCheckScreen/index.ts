export {default} from './FollowCheckScreen';
