import {act, screen} from '@testing-library/react-native';

import {
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../../../test/builders';
import {createAddition} from '../../../test/contributionBuilders';
import {
  confirmWheelchairAccess,
  openConfirmDetails,
} from '../../../test/contributionForms';
import {
  createTestServices,
  type TestOptions,
} from '../../../test/createTestServices';
import {advanceTime, openMap, setUpFakeTimers} from '../../../test/fakeTimers';
import {launchApp, pressControl} from '../../../test/renderApp';
import {setAirplaneMode} from '../../../test/setAirplaneMode';

const FIRST_QUESTION = 'Is it a single-occupancy room?';
const WHEELCHAIR_YES = 'Yes, Is there wheelchair access?';
const restroom = createRestroom();

setUpFakeTimers();

async function openForm(options: TestOptions = {}) {
  const services = await openMap({restrooms: [restroom], ...options});
  await openConfirmDetails();
  return services;
}

describe('the on-site check', () => {
  it('opens the questions only once the user is within 150 m', async () => {
    const {location} = await openForm({position: offsetPosition(60, 180)});
    expect(screen.getByText('You’re too far away')).toBeOnTheScreen();

    act(() => location.setPosition(USER_POSITION));

    expect(screen.getByText(FIRST_QUESTION)).toBeOnTheScreen();
  });

  it('keeps the questions open after the user walks away', async () => {
    const {location} = await openForm();

    act(() => location.setPosition(offsetPosition(1000)));

    expect(screen.getByText(FIRST_QUESTION)).toBeOnTheScreen();
  });

  it.each([
    ['a stale fix', {timestampMs: 0}, 'We can’t find you yet'],
    [
      'a very inaccurate fix',
      {accuracyMeters: 900},
      'Your location is too rough',
    ],
  ])('does not pass with %s', async (_, fixFields, expectedTitle) => {
    await openForm({position: {...USER_POSITION, ...fixFields}});

    await advanceTime(10_000);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers Settings when the prompt leaves the location approximate', async () => {
    const approximateFix = {...USER_POSITION, accuracyMeters: 2000};
    const {location} = await openForm({
      locationAccess: 'approximate',
      position: approximateFix,
    });
    location.promptAnswer = 'approximate';

    await pressControl('Use precise location');
    await pressControl('Open Settings');

    expect(location.settingsOpenCount).toBe(1);
  });

  it('asks for location access, and continues once it is granted', async () => {
    await openForm({
      locationAccess: 'denied',
      storedValues: {lastCamera: {center: USER_POSITION, zoom: 16}},
    });

    await pressControl('Turn on location');

    expect(await screen.findByText(FIRST_QUESTION)).toBeOnTheScreen();
  });
});

it('prefills nothing from the profile', async () => {
  await openForm({profile: {needs: ['wheelchair', 'singleOccupancy']}});

  expect(screen.getAllByRole('radio', {checked: false})).toHaveLength(33);
});

it('sends the answers without the position', async () => {
  const {apiClient} = await openForm();

  await confirmWheelchairAccess();

  expect(apiClient.network.getPayloads('submitConfirmation')).toEqual([
    {
      id: expect.any(String),
      installId: expect.any(String),
      restroomId: restroom.id,
      singleOcc: 'unsure',
      answers: {wheelchair: 'yes'},
    },
  ]);
});

it('shows the accepted vote on Detail', async () => {
  await openForm();

  await confirmWheelchairAccess();

  expect(
    await screen.findByText('1 confirmation, needs one more'),
  ).toBeOnTheScreen();
});

it('closes after 5 s without an answer, and shows no vote yet', async () => {
  const {apiClient} = await openForm();
  apiClient.network.setFault('hanging');

  await confirmWheelchairAccess();
  await advanceTime(5_000);

  expect(
    screen.getByLabelText('Wheelchair access, Unknown, No confirmations yet'),
  ).toBeOnTheScreen();
});

it('leaves Emergency open when the answer arrives after the quick action', async () => {
  const {apiClient, quickAction} = await openForm();
  apiClient.network.setFault('hanging', 'submitConfirmation');
  await confirmWheelchairAccess();

  act(() => quickAction.activate());
  apiClient.network.setFault(null);
  await advanceTime();

  expect(screen.getByRole('button', {name: 'End'})).toBeOnTheScreen();
});

it('asks for a yes or no before it uses up the day’s confirmation', async () => {
  const {apiClient} = await openForm();

  await pressControl('Not sure, Is there a shower?', 'radio');
  await pressControl('Send answers');

  expect(
    screen.getByText('Answer yes or no to at least one question.'),
  ).toBeOnTheScreen();
  expect(apiClient.backend.confirmations).toEqual([]);
});

it('says when the next confirmation is possible', async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 14, 30));
  await openForm();
  await confirmWheelchairAccess();

  await pressControl('Confirm details');

  expect(screen.getByText(/after 2:30\spm tomorrow/i)).toBeOnTheScreen();
});

it('starts a later visit from the previous answers', async () => {
  await openForm({
    storedValues: {
      ownConfirmations: [
        {
          restroomId: restroom.id,
          answers: {wheelchair: 'yes'},
          nextAllowedAtMs: 0,
        },
      ],
    },
  });

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    WHEELCHAIR_YES,
  );
});

it('replaces a confirmation that is still queued', async () => {
  const services = await openForm();
  await setAirplaneMode(services, true);
  await confirmWheelchairAccess();

  await pressControl('Confirm details');
  await pressControl('No, Is there a shower?', 'radio');
  await pressControl('Send 2 answers');
  await setAirplaneMode(services, false);
  await advanceTime();

  expect(
    services.apiClient.network.getPayloads('submitConfirmation'),
  ).toMatchObject([{answers: {wheelchair: 'yes', shower: 'no'}}]);
});

it('reports only the refusal when the answers are for a duplicate restroom', async () => {
  const services = createTestServices({
    restrooms: [restroom],
    storedValues: {contributionQueue: [createAddition(restroom)]},
  });
  services.apiClient.network.setFault('hanging');
  await launchApp(services);
  await openConfirmDetails('Depot Loo');
  await confirmWheelchairAccess();

  services.apiClient.network.setFault(null);
  await advanceTime();

  expect(screen.queryByText(/^Thank you|sent automatically/)).toBeNull();
  expect(
    screen.getByText(/^Something you saved couldn’t be sent/),
  ).toBeOnTheScreen();
});

describe('closing the form', () => {
  it('does not ask when nothing was answered', async () => {
    await openForm();

    await pressControl('Close');

    expect(screen.queryByText(FIRST_QUESTION)).toBeNull();
  });

  it.each([
    ['Keep editing', 1],
    ['Discard', 0],
  ])(
    'asks about unsent answers, and after "%s" has %i',
    async (choice, expectedAnswerCount) => {
      await openForm();
      await pressControl(WHEELCHAIR_YES, 'radio');

      await pressControl('Close');
      await pressControl(choice);
      await advanceTime(1000);

      expect(screen.queryAllByRole('radio', {checked: true})).toHaveLength(
        expectedAnswerCount,
      );
    },
  );
});

it('collapses the questions in Social Discretion Mode until tapped', async () => {
  await openMap({
    restrooms: [restroom],
    subscription: 'active',
    profile: {socialDiscretion: true},
  });
  await openConfirmDetails('Place [0-9A-F]{3}');
  expect(screen.queryByText(FIRST_QUESTION)).toBeNull();

  await pressControl('Show details');

  expect(screen.getByText(FIRST_QUESTION)).toBeOnTheScreen();
});
