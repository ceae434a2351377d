export {SelectRegionScreen} from './SelectRegionScreen';
