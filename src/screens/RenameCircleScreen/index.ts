export {default} from './RenameCircleScreen';
