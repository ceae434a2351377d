export {SocialDiscretionScreen} from './SocialDiscretionScreen';
