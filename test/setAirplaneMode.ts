import {act} from '@testing-library/react-native';

import type {TestServices} from './createTestServices';

export async function setAirplaneMode(
  {apiClient, connectivity}: TestServices,
  isOn: boolean,
): Promise<void> {
  await act(async () => {
    apiClient.network.setFault(isOn ? 'unreachable' : null);
    connectivity.setConnected(!isOn);
  });
}
