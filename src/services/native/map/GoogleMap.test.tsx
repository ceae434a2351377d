import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';

import {mapMethods} from '../../../../test/native/mockMaps';
import type {MapHandle, MapViewProps, SavedTileSet} from '../../nativeViews';
import {GoogleMap} from './GoogleMap';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../../test/native/mockMaps'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.useFakeTimers();

const CAMERA = {center: {lat: -37.8, lng: 145}, zoom: 15};
const NATIVE_CAMERA = {center: {latitude: -37.8, longitude: 145}, zoom: 15};
const TILE_SET: SavedTileSet = {
  pathTemplate: 'a/{z}-{x}-{y}.png',
  bounds: [144, -38, 146, -37],
  maxZoom: 16,
};
const mapRef = createRef<MapHandle>();

const getMap = () => screen.getByTestId('map');
const runTimers = () => act(() => jest.runOnlyPendingTimersAsync());

function TestMap(props: Partial<MapViewProps>) {
  return (
    <GoogleMap
      ref={mapRef}
      accessibilityLabel="Map"
      initialCamera={CAMERA}
      isAnimationEnabled={false}
      mapStyle="light"
      {...props}
    />
  );
}

async function emitMapReady() {
  fireEvent(getMap(), 'layout', {
    nativeEvent: {layout: {width: 390, height: 844}},
  });
  fireEvent(getMap(), 'mapReady');
  await runTimers();
}

async function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(<TestMap {...props} />);
  await emitMapReady();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('reports the first viewport without a movement', async () => {
  const onViewportChange = jest.fn();
  await renderReadyMap({onViewportChange});
  expect(onViewportChange).toHaveBeenCalledWith(
    expect.objectContaining(CAMERA),
  );
});

it('holds a move until the map is ready', async () => {
  render(<TestMap />);
  mapRef.current?.moveCamera(CAMERA);
  expect(mapMethods.setCamera).not.toHaveBeenCalled();
  await emitMapReady();
  expect(mapMethods.setCamera.mock.calls).toEqual([[NATIVE_CAMERA]]);
});

it('animates a move when animation is enabled', async () => {
  await renderReadyMap({isAnimationEnabled: true});
  mapRef.current?.moveCamera(CAMERA);
  expect(mapMethods.animateCamera).toHaveBeenCalledWith(NATIVE_CAMERA, {
    duration: 400,
  });
});

it('repeats the latest move after the padding changes', async () => {
  await renderReadyMap();
  mapRef.current?.moveCamera(CAMERA);
  screen.rerender(<TestMap padding={{top: 0, bottom: 200}} />);
  await runTimers();
  expect(mapMethods.setCamera).toHaveBeenCalledTimes(2);
});

it('repeats no move after the user pans', async () => {
  await renderReadyMap();
  mapRef.current?.moveCamera(CAMERA);
  fireEvent(getMap(), 'regionChangeStart', {}, {isGesture: true});
  await emitMapReady();
  expect(mapMethods.setCamera).toHaveBeenCalledTimes(1);
});

it('reports only a gesture as a pan', async () => {
  const onUserPan = jest.fn();
  await renderReadyMap({onUserPan});
  fireEvent(getMap(), 'regionChangeStart', {}, {isGesture: false});
  expect(onUserPan).not.toHaveBeenCalled();
  fireEvent(getMap(), 'regionChangeStart', {}, {isGesture: true});
  expect(onUserPan).toHaveBeenCalledTimes(1);
});

it.each([
  ['press', 1],
  ['marker-press', 0],
])(
  'for the action %s, calls onPress %i times',
  async (action, expectedCount) => {
    const onPress = jest.fn();
    await renderReadyMap({onPress});
    fireEvent.press(getMap(), {nativeEvent: {action}});
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

it('replaces the basemap with credited tiles from files', async () => {
  await renderReadyMap({savedTileSets: [TILE_SET]});
  expect(getMap()).toHaveProp('mapType', 'none');
  expect(screen.getByTestId('tiles')).toHaveProp(
    'urlTemplate',
    'file:///documents/a/{z}-{x}-{y}.png',
  );
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

it('limits the zoom to the saved tiles on iOS', async () => {
  await renderReadyMap({savedTileSets: [TILE_SET]});
  expect(getMap()).toHaveProp('maxZoomLevel', 16);
});

it.each([
  {
    gesture: 'tap',
    platform: 'android',
    movementPt: 2,
    durationMs: 100,
    expectedCount: 1,
  },
  {
    gesture: 'pinch',
    platform: 'android',
    movementPt: 40,
    durationMs: 100,
    expectedCount: 0,
  },
  {
    gesture: 'long press',
    platform: 'android',
    movementPt: 2,
    durationMs: 900,
    expectedCount: 0,
  },
  {
    gesture: 'tap',
    platform: 'ios',
    movementPt: 2,
    durationMs: 100,
    expectedCount: 0,
  },
] as const)(
  'calls onTwoFingerTap $expectedCount times for a $gesture on $platform',
  async ({platform, movementPt, durationMs, expectedCount}) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const onTwoFingerTap = jest.fn();
    await renderReadyMap({onTwoFingerTap});
    const emitTouches = (name: string, timestamp: number, pageXs: number[]) =>
      fireEvent(getMap(), name, {
        nativeEvent: {
          timestamp,
          touches: pageXs.map((pageX, identifier) => ({
            identifier,
            pageX,
            pageY: 0,
          })),
        },
      });
    emitTouches('touchStart', 0, [0, 100]);
    emitTouches('touchMove', 50, [0, 100 + movementPt]);
    emitTouches('touchEnd', durationMs, [0]);
    emitTouches('touchEnd', durationMs, []);
    expect(onTwoFingerTap).toHaveBeenCalledTimes(expectedCount);
  },
);
