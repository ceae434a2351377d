export {OfflineRegionsScreen} from './OfflineRegionsScreen';
