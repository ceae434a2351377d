export {SetupNeedsScreen} from './SetupNeedsScreen';
