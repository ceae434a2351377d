export {ContributionQueueScreen} from './ContributionQueueScreen';
