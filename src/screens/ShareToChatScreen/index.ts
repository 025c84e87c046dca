export {default} from './ShareToChatScreen';
