import {createNativeServices} from './src/services/native/createNativeServices';
import {registerApp} from './registerApp';

registerApp(createNativeServices);
