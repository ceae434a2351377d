import {act, screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../renderApp';

const LEGEND_TITLE = 'What the pins mean';

async function renderOpenLegend() {
  const services = await renderApp();
  await pressControl(LEGEND_TITLE);
  await screen.findByRole('header', {name: LEGEND_TITLE});
  return services;
}

it('moves focus to the title of a sheet that opens', async () => {
  const {screenReader} = await renderOpenLegend();

  expect(screenReader.focusedElement).toHaveProperty(
    'props.children',
    LEGEND_TITLE,
  );
});

it('returns focus to the control that opened the sheet', async () => {
  const {screenReader} = await renderOpenLegend();

  await pressControl('Close');

  expect(screenReader.focusedElement).toHaveProperty(
    'props.accessibilityLabel',
    LEGEND_TITLE,
  );
});

it('hides the screen from screen readers until the sheet closes', async () => {
  await renderOpenLegend();
  expect(screen.queryByRole('button', {name: 'Emergency'})).toBeNull();

  await pressControl('Close');

  expect(screen.getByRole('button', {name: 'Emergency'})).toBeOnTheScreen();
});

it('does not hide the screen that the quick action opens over a sheet', async () => {
  const {quickAction} = await renderOpenLegend();

  await act(async () => quickAction.activate());

  expect(
    await screen.findByRole('button', {name: 'Search for a place'}),
  ).toBeOnTheScreen();
});
