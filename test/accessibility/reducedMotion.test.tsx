import {useReducedMotion} from 'react-native-reanimated';

import {createTestServices} from '../createTestServices';
import {launchApp} from '../renderApp';

// Reanimated reads the system setting once, when it is imported.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

it.each([true, false])(
  'animates the map only without reduced motion (reduced: %s)',
  async isMotionReduced => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    const services = createTestServices();
    const renderMapView = jest.spyOn(services.map, 'View');

    await launchApp(services);

    expect(renderMapView.mock.lastCall?.[0].isAnimationEnabled).toBe(
      !isMotionReduced,
    );
  },
);
