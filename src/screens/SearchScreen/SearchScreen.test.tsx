import {fireEvent, screen} from '@testing-library/react-native';

import {createPlace} from '../../../test/builders';
import {pressControl, renderApp} from '../../../test/renderApp';
import {setAirplaneMode} from '../../../test/setAirplaneMode';

const richmond = createPlace();
const RICHMOND_LABEL = /^Richmond, Victoria 3121, Australia/;

async function renderSearch() {
  const services = await renderApp({places: [richmond]});
  await pressControl('Search a place or postcode');
  return services;
}

function enterQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Place or postcode'), text);
}

it('centers the map on the chosen place at a zoom for its type', async () => {
  const {map} = await renderSearch();

  enterQuery('rich');
  await pressControl(RICHMOND_LABEL);

  expect(map.topmost.camera).toEqual({
    center: {lat: richmond.lat, lng: richmond.lng},
    zoom: 14.5,
  });
});

it('offers a chosen place as a recent search', async () => {
  await renderSearch();
  enterQuery('rich');
  await pressControl(RICHMOND_LABEL);

  await pressControl('Search a place or postcode');

  expect(screen.getByRole('button', {name: RICHMOND_LABEL})).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await renderSearch();

  enterQuery('zzz');

  expect(await screen.findByText('No places found')).toBeOnTheScreen();
});

it('searches again after an error', async () => {
  const {apiClient} = await renderSearch();
  apiClient.network.setFault('internal_error', 'searchPlaces');
  enterQuery('rich');
  await screen.findByText('Search didn’t work');

  apiClient.network.setFault(null, 'searchPlaces');
  await pressControl('Try again');

  expect(
    await screen.findByRole('button', {name: RICHMOND_LABEL}),
  ).toBeOnTheScreen();
});

it('completes a search by itself when the connection returns', async () => {
  const services = await renderSearch();
  await setAirplaneMode(services, true);
  enterQuery('rich');
  await screen.findByText('You’re offline');

  await setAirplaneMode(services, false);

  expect(
    await screen.findByRole('button', {name: RICHMOND_LABEL}),
  ).toBeOnTheScreen();
});
