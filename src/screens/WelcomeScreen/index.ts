export {WelcomeScreen} from './WelcomeScreen';
