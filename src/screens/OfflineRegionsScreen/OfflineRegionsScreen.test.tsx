import {act, screen} from '@testing-library/react-native';

import {
  createOfflineRegion,
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../../../test/builders';
import {launchApp, pressControl, renderApp} from '../../../test/renderApp';
import {setAirplaneMode} from '../../../test/setAirplaneMode';
import {openOfflineRegions} from '../../../test/subscription';

async function renderAreaSelection() {
  const services = await renderApp({
    restrooms: [createRestroom()],
    subscription: 'active',
  });
  await openOfflineRegions();
  await pressControl('Choose an area');
  await screen.findByText(/^1 toilet · about [\d.]+ MB$/);
  return services;
}

async function renderRegions(
  subscription: 'active' | 'lapsed',
  regionCount = 1,
) {
  await renderApp({
    subscription,
    storedValues: {
      offlineRegions: Array.from({length: regionCount}, () =>
        createOfflineRegion(),
      ),
    },
  });
  await openOfflineRegions();
}

it('draws the pins and tiles of a region after an offline restart', async () => {
  const services = await renderAreaSelection();
  await pressControl('Download');
  await screen.findByText(/Saved today/);

  screen.unmount();
  services.storage.remove('restroomCache');
  await setAirplaneMode(services, true);
  await launchApp(services);

  expect(
    await screen.findByRole('button', {name: /^Laneway Library/}),
  ).toBeOnTheScreen();
  expect(services.map.topmost.props.savedTileSets).toHaveLength(1);
});

it('lists a cluster that the saved tiles are too shallow to separate', async () => {
  const services = await renderApp({
    restrooms: [
      createRestroom(),
      createRestroom({name: 'Kiosk', ...offsetPosition(250)}),
    ],
    storedValues: {
      offlineRegions: [
        createOfflineRegion({
          basemap: {maxZoom: 15, thumbnailPath: 'tile.png'},
        }),
      ],
    },
  });
  await screen.findByRole('button', {name: /^Kiosk/});
  await setAirplaneMode(services, true);
  act(() => services.map.panTo(USER_POSITION, 15));

  await pressControl('2 toilets');

  expect(await screen.findByText('2 toilets here')).toBeOnTheScreen();
});

it('refuses an area of more than 64 cells', async () => {
  const {map} = await renderAreaSelection();

  act(() => map.panTo(USER_POSITION, 9));

  expect(screen.getByText('This area is too large')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Download'})).toBeDisabled();
});

it('says when the disk has no room for the region', async () => {
  const {fileSystem} = await renderAreaSelection();
  fileSystem.capacityBytes = 10;

  await pressControl('Download');

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
});

it('offers no sixth region', async () => {
  await renderRegions('active', 5);

  expect(screen.getByText(/^Delete a region to make room/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Choose an area'})).toBeNull();
});

it('opens the upgrade sheet instead of refreshing after a lapse', async () => {
  await renderRegions('lapsed');

  await pressControl('Options for Melbourne');
  await pressControl(/^Refresh/);

  expect(
    await screen.findByRole('button', {name: 'Subscribe'}),
  ).toBeOnTheScreen();
});

it('deletes a region after a lapse', async () => {
  await renderRegions('lapsed');

  await pressControl('Options for Melbourne');
  await pressControl('Delete region');
  await pressControl('Delete');

  expect(await screen.findByText('Take the map with you')).toBeOnTheScreen();
});

it('announces a finished download', async () => {
  const {screenReader} = await renderAreaSelection();

  await pressControl('Download');
  await screen.findByText(/Saved today/);

  expect(screenReader.announcements.at(-1)).toMatch(/Saved today$/);
});
