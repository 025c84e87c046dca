export {default} from './RoutePlannerScreen';
