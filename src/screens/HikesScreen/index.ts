export {default} from './HikesScreen';
