import {isInBounds} from '@/models/geometry';

import {getFittingCamera, getViewport} from './projection';

const ORIGIN = {lat: 0, lng: 0};
const TILE_FRAME = {width: 256, height: 256, top: 0, bottom: 0};
const PHONE_FRAME = {width: 390, height: 844, top: 150, bottom: 300};
const START = {lat: -37.8174, lng: 144.966};
const ROUTE = [START, {lat: -37.81, lng: 144.97}];

function expectDegrees(degrees: number[], expectedDegrees: number[]) {
  expect(degrees).toEqual(
    expectedDegrees.map(value => expect.closeTo(value, 2)),
  );
}

it('shows the whole world in 256 pt at zoom 0', () => {
  expectDegrees(
    getViewport({center: ORIGIN, zoom: 0}, TILE_FRAME).bounds,
    [-180, -85.051, 180, 85.051],
  );
});

it('includes the padding in the bounds', () => {
  const frame = {...TILE_FRAME, height: 384, top: 128};
  expectDegrees(
    getViewport({center: ORIGIN, zoom: 1}, frame).bounds,
    [-90, -66.513, 90, 85.051],
  );
});

it('ends the bounds at the antimeridian', () => {
  expectDegrees(
    getViewport({center: {lat: 0, lng: 170}, zoom: 1}, TILE_FRAME).bounds,
    [80, -66.513, 180, 66.513],
  );
});

it('fits coordinates between the paddings', () => {
  const camera = getFittingCamera(ROUTE, PHONE_FRAME);
  const {bounds} = getViewport(camera, {
    width: 390,
    height: 394,
    top: 0,
    bottom: 0,
  });
  expect(ROUTE.every(point => isInBounds(point, bounds))).toBe(true);
  expect(camera.zoom).toBeGreaterThan(15);
});

it('limits the zoom for a single coordinate', () => {
  expect(getFittingCamera([START], PHONE_FRAME).zoom).toBe(19);
});

it('keeps a city zoom when the padding covers the map', () => {
  expect(
    getFittingCamera(ROUTE, {...PHONE_FRAME, bottom: 900}).zoom,
  ).toBeCloseTo(12.5, 0);
});
