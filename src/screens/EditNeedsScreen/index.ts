export {EditNeedsScreen} from './EditNeedsScreen';
