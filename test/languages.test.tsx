import {screen} from '@testing-library/react-native';

import {createConfirmedRestroom} from './builders';
import {openMap, pressAndWait, setUpFakeTimers} from './fakeTimers';
import {getRouteRequests} from './guidance';

const restrooms = [createConfirmedRestroom()];

setUpFakeTimers();

async function selectLanguage(languageName: string): Promise<void> {
  await pressAndWait('Settings');
  await pressAndWait(/^Language/);
  await pressAndWait(languageName, 'radio');
}

describe.each([
  {
    languageTag: 'fr-CA',
    languageName: 'Français (Canada)',
    routeLanguage: 'fr',
    text: {
      back: 'Retour',
      details: 'Détails',
      emergency: 'Urgence',
      quickAction: 'Toilette la plus proche',
      settings: 'Réglages',
      unknownNeeds: 'À confirmer : seuil plat, douche.',
    },
  },
  {
    languageTag: 'es-US',
    languageName: 'Español',
    routeLanguage: 'es',
    text: {
      back: 'Atrás',
      details: 'Detalles',
      emergency: 'Emergencia',
      quickAction: 'Baño más cercano',
      settings: 'Ajustes',
      unknownNeeds: 'Falta confirmar: entrada a nivel, ducha.',
    },
  },
])('$languageTag', ({languageTag, languageName, routeLanguage, text}) => {
  it('follows the language of the phone', async () => {
    await openMap({languageTag});

    expect(
      screen.getByRole('button', {name: text.emergency}),
    ).toBeOnTheScreen();
  });

  it('lists needs in lower case inside a sentence', async () => {
    await openMap({
      languageTag,
      restrooms,
      profile: {needs: ['flatThreshold', 'shower']},
    });

    await pressAndWait(/^Laneway Library/);
    await pressAndWait(text.details);

    expect(screen.getByText(text.unknownNeeds)).toBeOnTheScreen();
  });

  it('requests turn instructions in the language', async () => {
    const services = await openMap({languageTag, restrooms});

    await pressAndWait(text.emergency);

    expect(getRouteRequests(services)).toMatchObject([
      {language: routeLanguage},
    ]);
  });

  it('translates the open screens as soon as it is selected', async () => {
    await openMap({});

    await selectLanguage(languageName);
    await pressAndWait(text.back);

    expect(screen.getByRole('header', {name: text.settings})).toBeOnTheScreen();
  });

  it('translates the quick action as soon as it is selected', async () => {
    const {quickAction} = await openMap({});

    await selectLanguage(languageName);

    expect(quickAction.title).toBe(text.quickAction);
  });
});
