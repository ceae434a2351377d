import {act, screen} from '@testing-library/react-native';

import {
  createConfirmedRestroom,
  createPlace,
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../../../test/builders';
import {createTestServices} from '../../../test/createTestServices';
import {launchApp, pressControl, renderApp} from '../../../test/renderApp';

const library = createRestroom({name: 'Library', roomType: 'family'});
const arcade = createConfirmedRestroom(['wheelchair'], {
  name: 'Arcade',
  roomType: 'single',
  ...offsetPosition(300, 180),
});
const restrooms = [library, arcade];

const findPin = (name: string) =>
  screen.findByRole('button', {name: new RegExp(`^${name},`)});
const getShownNames = () =>
  screen
    .queryAllByLabelText(/^(Library|Arcade),/)
    .map(element => element.props.accessibilityLabel.split(',')[0]);

async function renderLoadedMap(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({restrooms, ...options});
  await findPin('Library');
  return services;
}

describe('loading', () => {
  it('loads the restrooms of an area that the user pans to', async () => {
    const distantPosition = offsetPosition(30_000);
    const {map} = await renderLoadedMap({
      restrooms: [library, createRestroom({name: 'Depot', ...distantPosition})],
    });

    act(() => map.panTo(distantPosition));

    expect(await findPin('Depot')).toBeOnTheScreen();
  });

  it('requests no cell twice', async () => {
    const nextPosition = offsetPosition(10_000);
    const {map, apiClient} = await renderLoadedMap({
      restrooms: [library, createRestroom({name: 'Depot', ...nextPosition})],
    });

    act(() => map.panTo(offsetPosition(500)));
    act(() => map.panTo(nextPosition, 13));
    await findPin('Depot');

    const requestedCells =
      JSON.stringify(apiClient.network.getPayloads('getRestrooms')).match(
        /r1\w{3}/g,
      ) ?? [];
    expect(requestedCells.length).toBeGreaterThan(9);
    expect(new Set(requestedCells).size).toBe(requestedCells.length);
  });

  it('keeps loaded restrooms and asks to zoom in past 24 cells', async () => {
    const {map} = await renderLoadedMap();

    act(() => map.panTo(USER_POSITION, 10));

    expect(screen.getByText('Zoom in to see more')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: '2 toilets, 1 meets your needs'}),
    ).toBeOnTheScreen();
  });

  it('loads the area again after an error', async () => {
    const services = createTestServices({restrooms});
    services.apiClient.network.setFault('internal_error', 'getRestrooms');
    await launchApp(services);
    await screen.findByText('Couldn’t load this area');

    services.apiClient.network.setFault(null, 'getRestrooms');
    await pressControl('Try again');

    expect(await findPin('Library')).toBeOnTheScreen();
  });
});

describe('pins', () => {
  it('separates a cluster when it is pressed', async () => {
    await renderApp({
      restrooms: [
        library,
        createRestroom({name: 'Kiosk', ...offsetPosition(140)}),
      ],
    });

    await pressControl('2 toilets');

    expect(await findPin('Kiosk')).toBeOnTheScreen();
  });

  it('lists restrooms at one position when their cluster is pressed', async () => {
    await renderApp({restrooms: [library, createRestroom({name: 'Upstairs'})]});

    await pressControl('2 toilets');

    expect(await screen.findByText('Upstairs')).toBeOnTheScreen();
  });

  it('re-renders only the position marker when the user moves', async () => {
    const {map, location} = await renderLoadedMap();
    map.markerRenders.length = 0;

    act(() => location.setPosition(offsetPosition(30)));

    expect(map.markerRenders).toEqual(['You are here']);
  });
});

describe('filters', () => {
  it('says how many restrooms "My needs" hides', async () => {
    await renderLoadedMap({profile: {needs: ['wheelchair']}});

    await pressControl('My needs', 'checkbox');

    expect(getShownNames()).toEqual(['Arcade']);
    expect(screen.getByText('1 hidden by “My needs”')).toBeOnTheScreen();
  });

  it('filters by room type for a subscriber', async () => {
    await renderLoadedMap({subscription: 'active'});

    await pressControl('Filter');
    await pressControl('Family room', 'checkbox');
    await pressControl('Done');

    expect(getShownNames()).toEqual(['Library']);
  });

  it('ignores the saved filter after the subscription lapses', async () => {
    await renderLoadedMap({
      subscription: 'lapsed',
      storedValues: {
        categoryFilter: {roomTypes: ['family'], isOpenNowOnly: false},
      },
    });

    expect(getShownNames()).toContain('Arcade');
  });
});

describe('list', () => {
  it('starts with the nearest restroom', async () => {
    await renderLoadedMap();

    await pressControl('List');

    expect(getShownNames()).toEqual(['Library', 'Arcade']);
  });

  it('is the first view with a screen reader', async () => {
    const services = createTestServices({restrooms});
    services.screenReader.setEnabled(true);

    await launchApp(services);

    expect(
      await screen.findByRole('header', {name: '2 toilets nearby'}),
    ).toBeOnTheScreen();
  });

  it('updates a spoken distance when the user moves', async () => {
    const {location} = await renderLoadedMap();
    await pressControl('List');

    act(() => location.setPosition(offsetPosition(40)));

    expect(screen.getByLabelText(/^Library, 60 m,/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('asks for a place when location is denied', async () => {
    await renderApp({locationAccess: 'denied'});

    expect(await screen.findByText('Where are you looking?')).toBeOnTheScreen();
  });

  it('opens on the last searched place when location is denied', async () => {
    await renderApp({
      restrooms,
      locationAccess: 'denied',
      storedValues: {
        recentSearches: [createPlace({...USER_POSITION, placeType: 'street'})],
      },
    });

    expect(await findPin('Library')).toBeOnTheScreen();
  });

  it('stops watching the position under another screen', async () => {
    const {location} = await renderLoadedMap();

    await pressControl('Settings');

    expect(location.isWatching).toBe(false);
  });
});
