import {act, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import {GoogleMarker} from './GoogleMarker';
import {GooglePolyline} from './GooglePolyline';
import {ScreenReaderContext} from './ScreenReaderContext';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../../test/native/mockMaps'),
);
jest.useFakeTimers();

const ORIGIN = {lat: 0, lng: 0};
const getMarker = () => screen.getByTestId('marker');

function TestMarker({appearanceKey = 'blue', isScreenReaderEnabled = false}) {
  return (
    <ScreenReaderContext value={isScreenReaderEnabled}>
      <GoogleMarker
        accessibilityLabel="Library"
        appearanceKey={appearanceKey}
        coordinates={ORIGIN}
        size={48}
        zIndex={1}>
        <View />
      </GoogleMarker>
    </ScreenReaderContext>
  );
}

it('stops redrawing a marker after the first draw', () => {
  render(<TestMarker />);
  act(() => jest.runOnlyPendingTimers());
  expect(getMarker()).toHaveProp('tracksViewChanges', false);
});

it('redraws a marker when its appearance changes', () => {
  render(<TestMarker />);
  act(() => jest.runOnlyPendingTimers());
  screen.rerender(<TestMarker appearanceKey="green" />);
  expect(getMarker()).toHaveProp('tracksViewChanges', true);
});

it('gives a screen reader the label as the title', () => {
  render(<TestMarker isScreenReaderEnabled />);
  expect(getMarker()).toHaveProp('title', 'Library');
});

it('sets no title without a screen reader', () => {
  render(<TestMarker />);
  expect(getMarker().props.title).toBeUndefined();
});

it('draws 40 dashes along a 111 km line on iOS', () => {
  render(
    <GooglePolyline
      isDashed
      color="black"
      coordinates={[ORIGIN, {lat: 1, lng: 0}]}
      width={4}
      zIndex={1}
    />,
  );
  const expectedMeters = expect.closeTo(1390, 0);
  expect(screen.getByTestId('polyline')).toHaveProp('lineDashPattern', [
    expectedMeters,
    expectedMeters,
  ]);
});
