export {LegalScreen} from './LegalScreen';
