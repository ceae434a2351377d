import {registerApp} from './registerApp';
import {createNativeServices} from './src/services/native/createNativeServices';

registerApp(createNativeServices);
