export {default} from './RoutesScreen';
