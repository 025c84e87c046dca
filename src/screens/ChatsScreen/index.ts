export {default} from './ChatsScreen';
