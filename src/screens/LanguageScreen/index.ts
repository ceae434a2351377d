export {LanguageScreen} from './LanguageScreen';
