import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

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
jest.mock('react-native-root-toast', () =>
  jest.requireActual<object>('./staticToast'),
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
configure({asyncUtilTimeout: QUERY_TIMEOUT_MS});

// React Query keeps unused data for minutes, and its timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});
