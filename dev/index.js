// The entry point of debug builds. Release builds bundle ../index.js.
import {registerApp} from '../registerApp';
import {createNativeServices} from '../src/services/native/createNativeServices';
import {FakeBillingService} from '../test/FakeBillingService';

registerApp(() => ({
  ...createNativeServices(),
  billing: new FakeBillingService(),
}));
