import {useAtom, useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {isOnlineAtom} from '@/atoms/connectivity';
import {useHasTimedOut} from '@/hooks/useHasTimedOut';
import {
  type Contribution,
  type ContributionContent,
  findRefusal,
  isConfirmationHeld,
  isPending,
  type Refusal,
} from '@/models/contributions';
import {
  dismissRefusal,
  enqueueContribution,
} from '@/models/contributionTransitions';
import {
  contributionStateAtom,
  openFormContributionIdAtom,
  sendStatusAtom,
} from '@/offline/contributionQueue';

/** How long a form waits for the server, so that a refusal finds what was typed still there. */
const ANSWER_TIMEOUT_MS = 5_000;

export interface Submission {
  /** The same for every attempt, so a second tap or a corrected form replaces the first. */
  contributionId: string;
  /** `held` is a confirmation whose new restroom was refused as a duplicate. */
  status: 'editing' | 'sending' | 'queued' | 'held' | 'accepted';
  /** The answer to the last attempt. */
  refusal: Refusal | undefined;
  submitContribution: (
    restroom: Contribution['restroom'],
    content: ContributionContent,
  ) => void;
  clearRefusal: () => void;
}

/** Queues a form's contribution and follows it. */
export function useSubmission(): Submission {
  const [contributionId] = useState(() => createUuid());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [state, updateState] = useAtom(contributionStateAtom);
  const setOpenFormContributionId = useSetAtom(openFormContributionIdAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const sendStatus = useAtomValue(sendStatusAtom);
  const isQueued = isPending(state, contributionId);
  const hasTimedOut = useHasTimedOut(isQueued, ANSWER_TIMEOUT_MS);
  const refusal = findRefusal(state, contributionId);

  useEffect(() => {
    setOpenFormContributionId(contributionId);
    return () => setOpenFormContributionId(null);
  }, [contributionId, setOpenFormContributionId]);

  function getStatus(): Submission['status'] {
    if (isQueued) {
      return isOnline && sendStatus === 'sending' && !hasTimedOut
        ? 'sending'
        : 'queued';
    }
    if (isConfirmationHeld(state, contributionId)) {
      return 'held';
    }
    return isSubmitted && !refusal ? 'accepted' : 'editing';
  }

  return {
    contributionId,
    status: getStatus(),
    refusal,
    submitContribution: ({id, name}, content) => {
      updateState(current =>
        enqueueContribution(current, {
          ...content,
          id: contributionId,
          restroom: {id, name},
          createdAtMs: Date.now(),
        }),
      );
      setIsSubmitted(true);
    },
    clearRefusal: () => {
      if (refusal) {
        setIsSubmitted(false);
        updateState(current => dismissRefusal(current, contributionId));
      }
    },
  };
}
