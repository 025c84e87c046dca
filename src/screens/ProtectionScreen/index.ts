export {default} from './ProtectionScreen';
