export {default} from './ThreatReportScreen';
