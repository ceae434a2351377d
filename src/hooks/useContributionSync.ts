import {useStore} from 'jotai';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import type {Refusal} from '@/models/contributions';
import {startContributionSync} from '@/offline/contributionSync';

import {useRefusalReason} from './useRefusalReason';
import {useToast} from './useToast';

export function useContributionSync(): void {
  const {t} = useTranslation('contributions');
  const store = useStore();
  const showToast = useToast();
  const getRefusalReason = useRefusalReason();
  const showRefusal = useEffectEvent((refusal: Refusal) =>
    showToast(t('queue.refusedToast', {reason: getRefusalReason(refusal)})),
  );
  useEffect(
    () => startContributionSync(store, refusal => showRefusal(refusal)),
    [store],
  );
}
