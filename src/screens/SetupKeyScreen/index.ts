export {SetupKeyScreen} from './SetupKeyScreen';
