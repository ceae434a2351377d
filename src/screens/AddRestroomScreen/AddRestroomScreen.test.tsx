import {act, screen} from '@testing-library/react-native';

import {
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../../../test/builders';
import {
  enterText,
  openAddRestroom,
  submitRestroom,
} from '../../../test/contributionForms';
import type {TestOptions} from '../../../test/createTestServices';
import {advanceTime, openMap, setUpFakeTimers} from '../../../test/fakeTimers';
import {pressControl} from '../../../test/renderApp';
import {setAirplaneMode} from '../../../test/setAirplaneMode';

const OTHER_POSITION = offsetPosition(200, 90);
const PARIS = {lat: 48.8566, lng: 2.3522};

setUpFakeTimers();

async function openForm(options: TestOptions = {}) {
  const services = await openMap(options);
  await openAddRestroom();
  await advanceTime();
  return {
    ...services,
    getRequests: () => services.apiClient.network.getPayloads('addRestroom'),
  };
}

it('sends every field, with the text trimmed', async () => {
  const {getRequests} = await openForm();

  await pressControl('Family', 'radio');
  await pressControl('RADAR', 'radio');
  await pressControl('Shower', 'checkbox');
  await enterText('How to find the door (optional)', ' Behind the depot ');
  await submitRestroom(' Depot Loo ');

  expect(getRequests()).toEqual([
    {
      id: expect.any(String),
      installId: expect.any(String),
      ...USER_POSITION,
      name: 'Depot Loo',
      roomType: 'family',
      keyScheme: 'RADAR',
      listedAttributes: {shower: true},
      entranceInstructions: 'Behind the depot',
    },
  ]);
});

it('explains a name that is too short', async () => {
  const {getRequests} = await openForm();

  await submitRestroom(' a ');

  expect(
    screen.getByText('Enter a name of 2 to 80 characters.'),
  ).toBeOnTheScreen();
  expect(getRequests()).toEqual([]);
});

describe('the pin', () => {
  it('starts where the map was long-pressed', async () => {
    const {apiClient, map} = await openMap({});

    act(() => map.topmost.props.onLongPress?.(OTHER_POSITION));
    await submitRestroom('Depot Loo');

    expect(apiClient.network.getPayloads('addRestroom')).toMatchObject([
      OTHER_POSITION,
    ]);
  });

  it('is placed by moving the map when location is off', async () => {
    const {getRequests, map} = await openForm({locationAccess: 'blocked'});

    act(() => map.panTo(OTHER_POSITION, 17));
    await submitRestroom('Depot Loo');

    expect(getRequests()).toMatchObject([OTHER_POSITION]);
  });

  it('returns to the user with one button', async () => {
    const {getRequests, map} = await openForm();
    act(() => map.panTo(OTHER_POSITION));

    await pressControl('Put the pin at my location');
    await submitRestroom('Depot Loo');

    expect(getRequests()).toMatchObject([USER_POSITION]);
  });

  it('does not follow later fixes', async () => {
    const {getRequests, location} = await openForm();

    act(() => location.setPosition(OTHER_POSITION));
    await submitRestroom('Depot Loo');

    expect(getRequests()).toMatchObject([USER_POSITION]);
  });

  it('is not placed by an inaccurate fix', async () => {
    const inaccurateFix = {...USER_POSITION, accuracyMeters: 900};
    await openForm({position: inaccurateFix});

    await submitRestroom('Depot Loo');

    expect(
      screen.getByText('Place the pin on the map first.'),
    ).toBeOnTheScreen();
  });

  it('is not placed on a map that is zoomed far out', async () => {
    const {map} = await openForm();

    act(() => map.panTo(OTHER_POSITION, 8));
    await submitRestroom('Depot Loo');

    expect(
      screen.getByText('Place the pin on the map first.'),
    ).toBeOnTheScreen();
  });
});

it('says "Not yet supported here", and sends what was typed once the pin has moved', async () => {
  const {apiClient, map} = await openForm({position: PARIS});
  await submitRestroom('Depot Loo');
  expect(await screen.findByText('Not yet supported here')).toBeOnTheScreen();

  act(() => map.panTo(USER_POSITION));
  await pressControl('Add to the map');

  expect(apiClient.backend.getRestrooms(['r1r0f'])).toMatchObject([
    {name: 'Depot Loo'},
  ]);
});

describe('a duplicate that only the server knows', () => {
  async function submitDuplicate(): Promise<void> {
    const {apiClient} = await openForm();
    apiClient.backend.putRestroom(createRestroom(offsetPosition(10)));
    await submitRestroom('Depot Loo');
  }

  it('can be opened from the prompt', async () => {
    await submitDuplicate();

    await pressControl('Yes, show it');

    expect(
      await screen.findByRole('header', {name: 'Laneway Library'}),
    ).toBeOnTheScreen();
  });

  it('leaves the form as typed when the user will move the pin', async () => {
    await submitDuplicate();

    await pressControl('No, move my pin');
    await advanceTime(1000);

    expect(screen.queryByText('Is this the same one?')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot Loo');
  });
});

it('shows a restroom added offline as Blue and waiting, until it is sent', async () => {
  const services = await openForm();
  await setAirplaneMode(services, true);
  await submitRestroom('Depot Loo');
  expect(
    await screen.findByRole('button', {
      name: 'Depot Loo, Not confirmed, Waiting to send',
    }),
  ).toBeOnTheScreen();

  await setAirplaneMode(services, false);

  expect(
    await screen.findByRole('button', {name: 'Depot Loo, Not confirmed'}),
  ).toBeOnTheScreen();
});

it('closes without asking when only the position is set', async () => {
  await openForm();

  await pressControl('Close');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('asks before discarding a typed name', async () => {
  await openForm();
  await enterText('Name', 'Depot');

  await pressControl('Close');

  expect(await screen.findByText('Leave without sending?')).toBeOnTheScreen();
});
