import {screen} from '@testing-library/react-native';

import {createRestroom} from '../../../test/builders';
import {setUpFakeTimers} from '../../../test/fakeTimers';
import {openDetail, pressControl, renderApp} from '../../../test/renderApp';

setUpFakeTimers();

async function openForm(closedReports = 0) {
  const {apiClient} = await renderApp({
    restrooms: [createRestroom({closedReports})],
  });
  await openDetail();
  await pressControl('Report closed or incorrect');
  return apiClient.backend;
}

it('sends the chosen reason', async () => {
  const backend = await openForm();

  await pressControl('The pin is in the wrong spot', 'radio');
  await pressControl('Send report');

  expect(
    await screen.findByText('Thank you. Your report was sent.'),
  ).toBeOnTheScreen();
  expect(backend.closedReports).toMatchObject([{reason: 'wrongPosition'}]);
});

it('asks for a reason', async () => {
  await openForm();

  await pressControl('Send report');

  expect(await screen.findByText('Choose what’s wrong.')).toBeOnTheScreen();
});

it('shows the closed banner on Detail after the third report', async () => {
  await openForm(2);

  await pressControl('It’s closed', 'radio');
  await pressControl('Send report');

  expect(await screen.findByText('Reported closed')).toBeOnTheScreen();
});
