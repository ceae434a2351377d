export {RestroomDetailScreen} from './RestroomDetailScreen';
