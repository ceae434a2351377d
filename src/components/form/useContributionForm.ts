import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/ServicesContext';

import {useSubmission} from './useSubmission';

interface ContributionFormOptions {
  isDirty: boolean;
  acceptedMessage: string;
}

export type ContributionForm = ReturnType<typeof useContributionForm>;

/** Closes the screen once its contribution is accepted or left to the queue, and asks before unsent input is discarded. */
export function useContributionForm({
  isDirty,
  acceptedMessage,
}: ContributionFormOptions) {
  const {t} = useTranslation('contributions');
  const navigation = useNavigation();
  const {haptics} = useServices();
  const showToast = useToast();
  const submission = useSubmission();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeavingRef = useRef(false);
  const {status} = submission;

  /** Leaves without asking. */
  function leaveForm(action: NavigationAction): void {
    isLeavingRef.current = true;
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  usePreventRemove(isDirty && status === 'editing', ({data: {action}}) => {
    if (isLeavingRef.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  const isComplete = status !== 'editing' && status !== 'sending';
  const completeForm = useEffectEvent(() => {
    // The queue announces the refusal that holds a confirmation.
    if (status !== 'held') {
      haptics.playCue('success');
      showToast(status === 'accepted' ? acceptedMessage : t('form.queued'));
    }
    // Without a target the stack pops its top screen, which the quick action may have made Emergency.
    navigation.dispatch(({key}) => ({...StackActions.pop(), target: key}));
  });
  useEffect(() => {
    if (isComplete) {
      completeForm();
    }
  }, [isComplete]);

  return {
    ...submission,
    blockedAction,
    leaveForm,
    keepEditing: () => setBlockedAction(null),
  };
}
