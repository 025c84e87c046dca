export {default} from './CalendarScreen';
