import {act, screen} from '@testing-library/react-native';

import {
  createTestServices,
  type TestOptions,
} from '../../../test/createTestServices';
import {
  advanceTime,
  openMap,
  pressAndWait,
  setUpFakeTimers,
} from '../../../test/fakeTimers';
import {ARCADE, MARKET} from '../../../test/gridPositions';
import {getSlatePin, reportFix, startEmergency} from '../../../test/guidance';
import {launchApp} from '../../../test/renderApp';

setUpFakeTimers();

it.each<[string, TestOptions]>([
  ['Nearest restroom', {languageTag: 'en-US'}],
  ['Nearest toilet', {languageTag: 'en-AU'}],
  ['Nearest place', {profile: {discreet: true}}],
])('is titled "%s" for %j', async (expectedTitle, options) => {
  const {quickAction} = await openMap(options);

  expect(quickAction.title).toBe(expectedTitle);
});

it('opens Emergency in the running app', async () => {
  const {quickAction} = await openMap({restrooms: [ARCADE]});

  await act(async () => quickAction.activate());

  expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
});

describe('on a cold start before first run', () => {
  async function launchFromQuickAction() {
    const services = createTestServices({
      restrooms: [ARCADE],
      locationAccess: 'notAsked',
      storedValues: {hasCompletedFirstRun: false},
    });
    services.quickAction.activate();
    await launchApp(services);
    await advanceTime();
  }

  it('opens Emergency', async () => {
    await launchFromQuickAction();

    expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
  });

  it('returns to first run on End', async () => {
    await launchFromQuickAction();

    await pressAndWait('End');

    expect(screen.getByRole('button', {name: /^Skip/})).toBeOnTheScreen();
  });
});

it('selects a new destination when Emergency was left open', async () => {
  const services = await startEmergency({restrooms: [ARCADE, MARKET]});
  await reportFix(services, -300, 100);

  await act(async () => services.quickAction.activate());

  expect(getSlatePin('Market Lane')).toBeOnTheScreen();
});
