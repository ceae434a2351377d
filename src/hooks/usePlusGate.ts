import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isSubscriberAtom, upgradePromptAtom} from '@/atoms/subscription';

export function usePlusGate() {
  const {t} = useTranslation();
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const setUpgradePrompt = useSetAtom(upgradePromptAtom);
  return {
    /** Marks a row that is locked to subscribers. Undefined for a subscriber. */
    lockedBadge: isSubscriber
      ? undefined
      : ({label: t('plus'), tone: 'warning'} as const),
    openUpgradeSheet: () => setUpgradePrompt({}),
    /** Runs `action` for a subscriber. Anyone else gets the upgrade sheet, and `action` runs once they subscribe. */
    runIfSubscriber: (action: () => void) =>
      isSubscriber ? action() : setUpgradePrompt({lockedAction: action}),
  };
}
