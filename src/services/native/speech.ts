import Speech from '@mhpdev/react-native-speech';

import type {SpeechService} from '../deviceServices';
import {logFailure} from './logFailure';

export function createSpeechService(): SpeechService {
  let latestCallId = 0;

  // The library queues utterances, so the previous one is stopped first.
  async function replaceUtterance(text: string, language: string) {
    const callId = ++latestCallId;
    await Speech.stop();
    if (callId === latestCallId) {
      await Speech.speak(text, {language, ducking: true});
    }
  }

  return {
    speak(text, languageTag) {
      replaceUtterance(text, languageTag).catch(logFailure('Speech.speak'));
    },
    stop() {
      latestCallId += 1;
      Speech.stop().catch(logFailure('Speech.stop'));
    },
  };
}
