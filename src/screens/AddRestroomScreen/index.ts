export {AddRestroomScreen} from './AddRestroomScreen';
