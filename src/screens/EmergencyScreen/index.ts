export {EmergencyScreen} from './EmergencyScreen';
