import {screen} from '@testing-library/react-native';

import {launchApp, pressControl, renderApp} from '../../../test/renderApp';

const renderFirstRun = () =>
  renderApp({
    locationAccess: 'notAsked',
    storedValues: {hasCompletedFirstRun: false},
  });

it('shows the disclaimer before asking for the location', async () => {
  const {location} = await renderFirstRun();

  expect(screen.getByText(/gives no medical advice/)).toBeOnTheScreen();
  expect(location.promptCount).toBe(0);
});

it('leaves the profile empty when skipped', async () => {
  await renderFirstRun();

  await pressControl('Skip for now');
  await pressControl('Settings');

  expect(
    screen.getByRole('button', {name: 'My needs, 0 chosen'}),
  ).toBeOnTheScreen();
});

it('is not shown again after a restart', async () => {
  const services = await renderFirstRun();
  await pressControl('Skip for now');

  screen.unmount();
  await launchApp(services);

  expect(
    await screen.findByRole('button', {name: 'Emergency'}),
  ).toBeOnTheScreen();
});
