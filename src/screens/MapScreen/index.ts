export {MapScreen} from './MapScreen';
