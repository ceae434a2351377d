import {screen} from '@testing-library/react-native';

import type {HoursRange} from '@/models/apiTypes';

import {
  createHoursRange,
  createRestroom,
  createWeeklyHours,
} from '../../../test/builders';
import {enterText} from '../../../test/contributionForms';
import type {TestServices} from '../../../test/createTestServices';
import {
  advanceTime,
  openMap,
  pressAndWait,
  setUpFakeTimers,
} from '../../../test/fakeTimers';
import {openDetail} from '../../../test/renderApp';
import {setAirplaneMode} from '../../../test/setAirplaneMode';

const MONDAY = createHoursRange(1, '09:00', '12:00');
const DAY_MS = 24 * 60 * 60 * 1000;

let services: TestServices;

setUpFakeTimers();

beforeEach(async () => {
  services = await openMap({
    restrooms: [createRestroom({hours: createWeeklyHours([MONDAY])})],
    subscription: 'active',
  });
  await openDetail();
  await pressAndWait('Edit hours');
});

async function pickTime(label: string, time: string): Promise<void> {
  await pressAndWait(new RegExp(`^${label}`));
  await enterText(label, time);
}

async function expectSavedDays(days: HoursRange[]): Promise<void> {
  await pressAndWait('Save hours');
  expect(services.apiClient.network.getPayloads('updateHours')).toMatchObject([
    {days},
  ]);
}

it('saves a time from the picker', async () => {
  await pickTime('Monday opening time', '07:30');

  await expectSavedDays([{...MONDAY, open: '07:30'}]);
});

it('does not save a close before the open', async () => {
  await pickTime('Monday closing time', '01:00');

  await pressAndWait('Save hours');

  expect(
    screen.getByText('Closing time must be after opening time.'),
  ).toBeOnTheScreen();
  expect(services.apiClient.network.getPayloads('updateHours')).toEqual([]);
});

it('saves that close once it is marked as the next day', async () => {
  await pickTime('Monday closing time', '01:00');

  await pressAndWait('Closes the next day, Monday', 'switch');

  await expectSavedDays([{...MONDAY, close: '01:00', overnight: true}]);
});

it('saves a second period in one day', async () => {
  await pressAndWait('More options for Monday');
  await pressAndWait(/^Add another period/);
  await pickTime('Monday, period 2 closing time', '18:00');

  await expectSavedDays([MONDAY, createHoursRange(1, '13:00', '18:00')]);
});

it('copies a day’s hours to the chosen days', async () => {
  await pressAndWait('More options for Monday');
  await pressAndWait('Wednesday', 'checkbox');
  await pressAndWait('Friday', 'checkbox');
  await pressAndWait('Copy to 2 days');

  await expectSavedDays([1, 3, 5].map(day => ({...MONDAY, day})));
});

it('saves one day as open 24 hours', async () => {
  await pressAndWait('More options for Tuesday');
  await pressAndWait('Open 24 hours', 'switch');
  await pressAndWait('Close');

  await expectSavedDays([MONDAY, createHoursRange(2, '00:00', '24:00')]);
});

it('shows a week of 24 hours on Detail once saved', async () => {
  await pressAndWait('Open 24 hours', 'radio');

  await pressAndWait('Save hours');

  expect(
    screen.getByRole('button', {name: 'Open 24 hours, All hours'}),
  ).toBeOnTheScreen();
});

it('does not save a week with no open day', async () => {
  await pressAndWait('Monday', 'switch');

  await pressAndWait('Save hours');

  expect(screen.getByText(/^Switch on at least one day/)).toBeOnTheScreen();
});

it('closes without an edit when nothing changed', async () => {
  await pressAndWait('Save hours');

  expect(screen.queryByText('Save hours')).toBeNull();
  expect(services.apiClient.network.getPayloads('updateHours')).toEqual([]);
});

it('reopens with an edit that is still queued', async () => {
  await setAirplaneMode(services, true);
  await pressAndWait('Tuesday', 'switch');
  await pressAndWait('Save hours');

  await pressAndWait('Edit hours');

  expect(screen.getByRole('switch', {name: 'Tuesday'})).toBeChecked();
});

it('saves nothing once the subscription has lapsed', async () => {
  jest.setSystemTime(Date.now() + 400 * DAY_MS);
  await advanceTime(60_000);
  expect(screen.getByText(/your subscription isn’t active/)).toBeOnTheScreen();

  await pressAndWait('Save hours');

  expect(screen.getByRole('header', {name: 'Alcove Plus'})).toBeOnTheScreen();
  expect(services.apiClient.network.getPayloads('updateHours')).toEqual([]);
});
