import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isSubscriberAtom, isUpgradeSheetOpenAtom} from '@/atoms/subscription';

export function usePlusGate() {
  const {t} = useTranslation();
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const setIsUpgradeSheetOpen = useSetAtom(isUpgradeSheetOpenAtom);
  return {
    /** Marks a row that is locked to subscribers. Undefined for a subscriber. */
    lockedBadge: isSubscriber
      ? undefined
      : ({label: t('plus'), tone: 'warning'} as const),
    /** Runs `action` for a subscriber, and opens the upgrade sheet for anyone else. */
    runIfSubscriber: (action: () => void) =>
      isSubscriber ? action() : setIsUpgradeSheetOpen(true),
  };
}
