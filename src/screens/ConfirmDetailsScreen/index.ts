export {ConfirmDetailsScreen} from './ConfirmDetailsScreen';
