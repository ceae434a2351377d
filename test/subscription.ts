import {act} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {pressControl} from './renderApp';

export async function openUpgradeSheet(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Alcove Plus/);
}

export async function openOfflineRegions(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Offline regions/);
}

export async function tapWithTwoFingers(): Promise<void> {
  await act(async () => fireGestureHandler(getByGestureTestId('quick-hide')));
}
