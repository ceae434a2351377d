import {screen} from '@testing-library/react-native';

import {createConfirmedRestroom, createRestroom} from '../builders';
import {openDetail, pressControl, renderApp} from '../renderApp';

const restrooms = [createConfirmedRestroom(['wheelchair'])];

it('check 1: shows Green for a wheelchair profile on a fresh install', async () => {
  await renderApp({
    restrooms,
    locationAccess: 'notAsked',
    storedValues: {hasCompletedFirstRun: false},
  });

  await pressControl('Choose my needs');
  await pressControl('Wheelchair access', 'switch');
  await pressControl('Continue with 1 need');
  await pressControl('Show the map');

  expect(
    await screen.findByRole('button', {
      name: 'Laneway Library, Meets your needs',
    }),
  ).toBeOnTheScreen();
});

it('check 2: shows Purple once the profile adds an unknown need', async () => {
  await renderApp({restrooms, profile: {needs: ['wheelchair']}});

  await pressControl('Settings');
  await pressControl(/^My needs/);
  await pressControl('Shower', 'switch');
  await pressControl('Done');
  await pressControl('Back');

  expect(
    await screen.findByRole('button', {
      name: /^Laneway Library, Confirmed private/,
    }),
  ).toBeOnTheScreen();
});

it('check 5: says that the user’s key opens a restroom with the same scheme', async () => {
  await renderApp({
    restrooms: [createRestroom({keyScheme: 'RADAR'})],
    profile: {keyScheme: 'RADAR'},
  });

  await openDetail();

  expect(await screen.findByText('RADAR')).toBeOnTheScreen();
  expect(screen.getByText('Your key opens this')).toBeOnTheScreen();
});
