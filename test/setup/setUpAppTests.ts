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

// The modal, its stack and its portal stay real; the official mock never closes.
jest.mock('@gorhom/bottom-sheet/src/components/bottomSheet', () =>
  jest.requireActual<object>('./InstantBottomSheet'),
);
jest.mock('@gorhom/bottom-sheet', () => {
  const {BottomSheetScrollView, BottomSheetTextInput, BottomSheetView} =
    jest.requireActual<Record<string, unknown>>('@gorhom/bottom-sheet/mock');
  return {
    __esModule: true,
    ...jest.requireActual<object>('@gorhom/bottom-sheet'),
    BottomSheetScrollView,
    BottomSheetTextInput,
    BottomSheetView,
  };
});

setUpTests();
// The bottom sheet passes dependency arrays, and Reanimated warns about each.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
configure({asyncUtilTimeout: QUERY_TIMEOUT_MS});
