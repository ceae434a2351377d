import {screen, waitFor} from '@testing-library/react-native';
import dayjs from 'dayjs';

import type {Restroom} from '@/models/apiTypes';

import {
  createConfirmedRestroom,
  createHoursRange,
  createRestroom,
  createTally,
  createWeeklyHours,
} from '../../../test/builders';
import {
  confirmWheelchairAccess,
  openConfirmDetails,
} from '../../../test/contributionForms';
import {openDetail, pressControl, renderApp} from '../../../test/renderApp';
import {setAirplaneMode} from '../../../test/setAirplaneMode';

async function renderDetail(overrides: Partial<Restroom>) {
  await renderApp({restrooms: [createRestroom(overrides)]});
  await openDetail();
}

it.each<[string, Partial<Restroom>]>([
  ['Unknown, No confirmations yet', {}],
  [
    'Unknown, 1 confirmation, needs one more',
    {tallies: [createTally('shower', 1)]},
  ],
  [
    'Unknown, Listed by OpenStreetMap, unconfirmed',
    {listedAttributes: {shower: true}},
  ],
  [
    'Confirmed, 1 confirmation',
    {tallies: [{...createTally('shower', 1), yesWeight: 2}]},
  ],
  [
    'Confirmed, 3 said yes, 1 said no',
    {tallies: [createTally('shower', 3, 1)]},
  ],
  [
    'Reported absent, 2 reports',
    {tallies: [createTally('shower', 0, 2)], listedAttributes: {shower: true}},
  ],
])('describes an attribute as "%s"', async (expectedText, overrides) => {
  await renderDetail(overrides);

  expect(screen.getByLabelText(`Shower, ${expectedText}`)).toBeOnTheScreen();
});

it('names the need that keeps the pin from turning green', async () => {
  await renderApp({
    restrooms: [createConfirmedRestroom(['secureLock'])],
    profile: {needs: ['secureLock', 'wheelchair']},
  });

  await openDetail();

  expect(
    screen.getByText('Not confirmed yet: wheelchair access.'),
  ).toBeOnTheScreen();
});

it('says how long ago the last confirmation was', async () => {
  await renderDetail({tallies: [createTally('shower', 1)]});

  expect(screen.getByText('Last checked 3 days ago.')).toBeOnTheScreen();
});

it('says when a key locks only the accessible room', async () => {
  await renderDetail({keyScheme: 'MLAK', keyScope: 'accessibleRoom'});

  expect(screen.getByText(/The other cubicles are open/)).toBeOnTheScreen();
});

it('shows the reported-closed banner', async () => {
  await renderDetail({
    closedReports: 3,
    reportedClosedUntil: dayjs().add(1, 'day').toISOString(),
  });

  expect(screen.getByText('Reported closed')).toBeOnTheScreen();
});

it('lists the weekly hours', async () => {
  await renderDetail({
    hours: createWeeklyHours([createHoursRange(5, '09:30', '01:00', true)]),
  });

  await pressControl(/All hours$/);

  expect(
    await screen.findByText(/^9:30\sam – 1\sam next day$/),
  ).toBeOnTheScreen();
});

it('always shows the disclaimer', async () => {
  await renderDetail({});

  expect(screen.getByText(/^Not medical advice/)).toBeOnTheScreen();
});

it('says that the user’s answers are waiting, until they are sent', async () => {
  const waitingMessage = /^Your answers are saved on this phone/;
  const services = await renderApp({restrooms: [createRestroom()]});
  await openConfirmDetails();
  await setAirplaneMode(services, true);
  await confirmWheelchairAccess();
  expect(await screen.findByText(waitingMessage)).toBeOnTheScreen();

  await setAirplaneMode(services, false);

  await waitFor(() => expect(screen.queryByText(waitingMessage)).toBeNull());
});

it('lets the user record a key from a locked restroom', async () => {
  await renderDetail({keyScheme: 'MLAK'});

  await pressControl(/^MLAK, .*Key required$/);
  await pressControl('MLAK', 'radio');
  await pressControl('Done');

  expect(await screen.findByText('Your key opens this')).toBeOnTheScreen();
});
