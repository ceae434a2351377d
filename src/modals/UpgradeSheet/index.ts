export {UpgradeSheet} from './UpgradeSheet';
