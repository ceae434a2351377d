import {screen} from '@testing-library/react-native';

import {
  createPlace,
  createProfile,
  createRestroom,
} from '../../../test/builders';
import {pressControl, renderApp} from '../../../test/renderApp';

it('changes the title and the Emergency button in Discreet mode', async () => {
  await renderApp();

  await pressControl('Settings');
  await pressControl('Discreet mode', 'switch');
  await pressControl('Back');

  expect(screen.getByText('Places')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Nearest'})).toBeOnTheScreen();
});

it('shows distances in the chosen units', async () => {
  await renderApp({restrooms: [createRestroom()]});

  await pressControl('Settings');
  await pressControl(/^Units/);
  await pressControl('Feet and miles', 'radio');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('List');

  expect(await screen.findByText('330 ft')).toBeOnTheScreen();
});

describe('Erase my data', () => {
  const installId = '7b1f6d0e-3c52-4a8e-9f41-2d5c8a90b6e3';

  async function eraseData() {
    const {storage} = await renderApp({
      profile: {needs: ['shower'], keyScheme: 'MLAK', discreet: true},
      storedValues: {installId, recentSearches: [createPlace()]},
    });
    await pressControl('Settings');
    await pressControl('Erase my data');
    await pressControl('Erase');
    return storage;
  }

  it('clears the needs and key, and keeps the discretion settings', async () => {
    const storage = await eraseData();

    expect(storage.getString('profile')).toBe(
      JSON.stringify(createProfile({discreet: true})),
    );
  });

  it.each(['recentSearches', 'lastCamera', 'restroomCache'])(
    'removes %s',
    async key => {
      const storage = await eraseData();

      expect(storage.getString(key)).toBeUndefined();
    },
  );

  it('keeps the installId', async () => {
    const storage = await eraseData();

    expect(storage.getString('installId')).toContain(installId);
  });
});
