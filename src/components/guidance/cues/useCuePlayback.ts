import {useAtomValue} from 'jotai';
import {useEffect, useEffectEvent} from 'react';

import {isQuickHiddenAtom} from '@/atoms/discretion';
import {languageAtom} from '@/atoms/preferences';
import {isSpeechEnabledAtom} from '@/atoms/speech';
import {useIsScreenActive} from '@/hooks/useIsScreenActive';
import {useServices} from '@/services/ServicesContext';

import type {GuidanceCue} from './useCurrentCue';

/** Plays each new cue as a vibration, a screen-reader announcement and, if switched on, speech. */
export function useCuePlayback({id, message, haptic}: GuidanceCue): void {
  const {haptics, screenReader, speech} = useServices();
  const language = useAtomValue(languageAtom);
  const isQuickHidden = useAtomValue(isQuickHiddenAtom);
  const isAudible = useIsScreenActive() && !isQuickHidden;
  const shouldSpeak = useAtomValue(isSpeechEnabledAtom) && isAudible;

  const signalCue = useEffectEvent(() => {
    if (haptic) {
      haptics.playCue(haptic);
    }
    if (isAudible) {
      screenReader.announce(message);
    }
  });
  useEffect(() => signalCue(), [id]);

  const speakCue = useEffectEvent(() => speech.speak(message, language));
  useEffect(() => {
    if (!shouldSpeak) {
      return;
    }
    speakCue();
    return () => speech.stop();
  }, [id, shouldSpeak, speech]);
}
