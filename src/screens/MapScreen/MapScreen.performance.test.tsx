import {act, screen} from '@testing-library/react-native';

import * as badgeRowModule from '@/components/ui/BadgeRow';
import type {Coordinates} from '@/models/apiTypes';
import {STREET_ZOOM} from '@/models/camera';
import {getCell, getRestroomCell, getSurroundingCells} from '@/models/cells';
import {MS_PER_MINUTE} from '@/models/localTime';
import {getRegionCellPath, MAX_REGION_COUNT} from '@/models/offlineRegion';

import {
  createOfflineRegion,
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../../../test/builders';
import {createTestServices} from '../../../test/createTestServices';
import {launchApp, pressControl, renderApp} from '../../../test/renderApp';

const FULL_CACHE_COUNT = 500;
const REGION_SPACING_METERS = 100_000;

/** Restrooms spread evenly over a disc around the user. */
function createRestrooms(length: number, radiusMeters: number, name: string) {
  return Array.from({length}, (_, index) =>
    createRestroom({
      name,
      ...offsetPosition(
        radiusMeters * Math.sqrt((index + 1) / length),
        index * 137.5,
      ),
    }),
  );
}

/** A region of 25 cells. */
function createRegionAround(center: Coordinates) {
  const cells = getSurroundingCells(getCell(center)).flatMap(
    getSurroundingCells,
  );
  return createOfflineRegion({cells: [...new Set(cells)]});
}

afterEach(() => jest.restoreAllMocks());

it('mounts at most 100 markers with 5,000 restrooms loaded', async () => {
  const {map} = await renderApp({
    restrooms: createRestrooms(5000, 3000, 'Kiosk'),
  });
  await screen.findAllByLabelText(/^\d+ toilets/);

  const markerCounts = [12, 14.5, 15.5, 16.5].map(zoom => {
    act(() => map.panTo(USER_POSITION, zoom));
    return screen.getAllByTestId('map-marker').length;
  });

  expect(Math.max(...markerCounts)).toBeGreaterThan(50);
  expect(Math.max(...markerCounts)).toBeLessThanOrEqual(100);
});

it('does not request an earlier area again when the user zooms out', async () => {
  const earlier = createRestroom({name: 'Earlier', ...offsetPosition(30_000)});
  const later = createRestroom({name: 'Later', ...offsetPosition(60_000)});
  const {map, apiClient} = await renderApp({restrooms: [earlier, later]});
  for (const {name, lat, lng} of [earlier, later]) {
    act(() => map.panTo({lat, lng}));
    await screen.findByLabelText(new RegExp(`^${name},`));
  }
  const requestCount = apiClient.network.getPayloads('getRestrooms').length;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * MS_PER_MINUTE);

  await act(async () => map.panTo(USER_POSITION, 9));

  expect(apiClient.network.getPayloads('getRestrooms')).toHaveLength(
    requestCount,
  );
});

it.each([
  {move: 'a step', position: offsetPosition(5)},
  {move: 'a move that re-sorts the list', position: offsetPosition(150, 180)},
])('re-renders no list row after $move', async ({position}) => {
  // Each row renders one BadgeRow, which is not memoized.
  const renderBadgeRow = jest.spyOn(badgeRowModule, 'BadgeRow');
  const {location} = await renderApp({
    restrooms: createRestrooms(4, 250, 'Kiosk'),
  });
  await screen.findAllByLabelText(/^Kiosk,/);
  await pressControl('List');
  const renderCount = renderBadgeRow.mock.calls.length;

  act(() => location.setPosition(position));

  expect(renderCount).toBeGreaterThan(0);
  expect(renderBadgeRow).toHaveBeenCalledTimes(renderCount);
});

describe('a cold start with a full cache and 5 regions', () => {
  const homeRegion = createRegionAround(USER_POSITION);
  const distantRegions = Array.from(
    {length: MAX_REGION_COUNT - 1},
    (_, index) =>
      createRegionAround(offsetPosition((index + 1) * REGION_SPACING_METERS)),
  );
  const regionRestroom = createRestroom({name: 'Downloaded', ...USER_POSITION});

  async function launchWithSilentServer() {
    const offlineRegions = [...distantRegions, homeRegion];
    const services = createTestServices({
      subscription: 'active',
      storedValues: {
        offlineRegions,
        lastCamera: {center: USER_POSITION, zoom: STREET_ZOOM},
        restroomCache: {
          restrooms: createRestrooms(FULL_CACHE_COUNT, 4000, 'Cached'),
          loadedAtMsByCell: {
            [getCell(USER_POSITION)]: Date.parse(homeRegion.downloadedAt),
          },
        },
      },
    });
    for (const {id, cells} of offlineRegions) {
      for (const cell of cells) {
        await services.fileSystem.writeText(
          getRegionCellPath(id, cell),
          JSON.stringify(
            cell === getRestroomCell(regionRestroom) ? [regionRestroom] : [],
          ),
        );
      }
    }
    services.apiClient.network.setFault('hanging');
    const readText = jest.spyOn(services.fileSystem, 'readText');
    await launchApp(services);
    return readText;
  }

  it.each(['Cached', 'Downloaded'])(
    'shows the pin "%s" before any network reply',
    async name => {
      await launchWithSilentServer();

      expect(
        await screen.findAllByLabelText(new RegExp(`^${name},`)),
      ).not.toHaveLength(0);
    },
  );

  it('reads only the files of the cells around the user, once each', async () => {
    const readText = await launchWithSilentServer();
    await screen.findByLabelText(/^Downloaded,/);

    expect(readText.mock.calls.flat().sort()).toEqual(
      getSurroundingCells(getCell(USER_POSITION)).map(cell =>
        getRegionCellPath(homeRegion.id, cell),
      ),
    );
  });
});
