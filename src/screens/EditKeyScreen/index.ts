export {EditKeyScreen} from './EditKeyScreen';
