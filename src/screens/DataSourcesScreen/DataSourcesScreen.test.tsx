import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {pressControl, renderApp} from '../../../test/renderApp';

const SOURCE_URL = 'https://www.council.example/toilets';

async function renderDataSources() {
  const {apiClient} = await renderApp();
  apiClient.sources = [
    {
      name: 'Sample Council',
      attribution: '© Sample Council',
      disclaimer: 'Accuracy is not guaranteed.',
      url: SOURCE_URL,
      importedAt: '2027-01-01T00:00:00Z',
    },
  ];
  await pressControl('Settings');
  await pressControl('Data sources');
}

it('shows the disclaimer that a data source requires', async () => {
  await renderDataSources();

  expect(
    await screen.findByText('Accuracy is not guaranteed.'),
  ).toBeOnTheScreen();
});

it('opens the URL of a data source', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await renderDataSources();

  await pressControl('council.example', 'link');

  expect(Linking.openURL).toHaveBeenCalledWith(SOURCE_URL);
});

it('shows an error when the URL does not open', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no browser'));
  await renderDataSources();

  await pressControl('council.example', 'link');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t open/);
});
