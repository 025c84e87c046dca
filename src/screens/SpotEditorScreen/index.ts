export {default} from './SpotEditorScreen';
