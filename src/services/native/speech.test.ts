import {setImmediate as flushPromises} from 'node:timers/promises';

import Speech from '@mhpdev/react-native-speech';

import {createSpeechService} from './speech';

jest.mock('@mhpdev/react-native-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

it('speaks only the latest of two utterances', async () => {
  const speech = createSpeechService();
  speech.speak('Tournez à gauche', 'fr-CA');
  speech.speak('Tournez à droite', 'fr-CA');
  await flushPromises();
  expect(jest.mocked(Speech.speak).mock.calls).toEqual([
    ['Tournez à droite', {language: 'fr-CA', ducking: true}],
  ]);
});

it('cancels an utterance that has not started', async () => {
  const speech = createSpeechService();
  speech.speak('Turn left', 'en-US');
  speech.stop();
  await flushPromises();
  expect(Speech.speak).not.toHaveBeenCalled();
});
