export {default} from './IntegrationsScreen';
