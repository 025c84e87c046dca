export {default} from './PlanScreen';
