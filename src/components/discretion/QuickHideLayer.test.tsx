import {fireEvent, screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../../../test/renderApp';
import {tapWithTwoFingers} from '../../../test/subscription';

const renderSocialDiscretion = () =>
  renderApp({subscription: 'active', profile: {socialDiscretion: true}});
const querySettingsTitle = () =>
  screen.queryByRole('header', {name: 'Settings'});

async function hideSettings() {
  const services = await renderSocialDiscretion();
  await pressControl('Settings');
  services.speech.speak('Turn left');
  await pressControl('Hide screen');
  return services;
}

it('hides a screen with its button', async () => {
  await hideSettings();

  expect(querySettingsTitle()).toBeNull();
});

it('silences speech', async () => {
  const {speech} = await hideSettings();

  expect(speech.isSpeaking).toBe(false);
});

it('returns to the same screen after a second two-finger tap', async () => {
  await hideSettings();

  await tapWithTwoFingers();

  expect(querySettingsTitle()).toBeOnTheScreen();
});

it.each(['longPress', 'accessibilityAction'])(
  'returns to the same screen on %s',
  async eventName => {
    await hideSettings();

    fireEvent(screen.getByRole('button', {name: 'Map'}), eventName);

    expect(querySettingsTitle()).toBeOnTheScreen();
  },
);
