import {screen} from '@testing-library/react-native';

import {createRestroom} from '../builders';
import {openConfirmDetails} from '../contributionForms';
import {pressControl, renderApp} from '../renderApp';
import {setAirplaneMode} from '../setAirplaneMode';

const OFFLINE_STATUS = 'Offline – showing saved pins';

async function renderLoadedMap() {
  const services = await renderApp({restrooms: [createRestroom()]});
  await screen.findByRole('button', {name: /^Laneway Library/});
  return services;
}

it('announces a status change of the map', async () => {
  const services = await renderLoadedMap();

  await setAirplaneMode(services, true);

  expect(services.screenReader.announcements).toContain(OFFLINE_STATUS);
});

it('defers the announcement of a covered screen until it is uncovered', async () => {
  const services = await renderLoadedMap();
  await pressControl('Settings');

  await setAirplaneMode(services, true);
  expect(services.screenReader.announcements).not.toContain(OFFLINE_STATUS);

  await pressControl('Back');
  expect(services.screenReader.announcements).toContain(OFFLINE_STATUS);
});

it('does not repeat an unchanged status on return to a screen', async () => {
  const {screenReader} = await renderLoadedMap();
  const earlierAnnouncements = [...screenReader.announcements];

  await pressControl('Settings');
  await pressControl('Back');

  expect(screenReader.announcements).toEqual(earlierAnnouncements);
});

it('announces a form error', async () => {
  const {screenReader} = await renderLoadedMap();
  await openConfirmDetails();

  await pressControl('Send answers');

  expect(screenReader.announcements).toContain(
    'Answer yes or no to at least one question.',
  );
});

it('announces a lost connection in a form', async () => {
  const services = await renderLoadedMap();
  await openConfirmDetails();

  await setAirplaneMode(services, true);

  expect(services.screenReader.announcements).toContain(
    'You’re offline. This will be sent when you reconnect.',
  );
});
