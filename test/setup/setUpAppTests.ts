import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import {configure} from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

/** Leaves room for a busy two-core machine. A passing query returns at once. */
const QUERY_TIMEOUT_MS = 15_000;

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{default: object}>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

setUpTests();
// The bottom sheet passes dependency arrays, and Reanimated warns about each.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
configure({asyncUtilTimeout: QUERY_TIMEOUT_MS});
