import {useAtom, useAtomValue} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {isSubscriberAtom, upgradePromptAtom} from '@/atoms/subscription';
import {BenefitList} from '@/components/subscription/BenefitList';
import {AppLogo} from '@/components/ui/AppLogo';
import {Sheet} from '@/components/ui/Sheet';

import {Checkout} from './Checkout';
import {LegalLinks} from './LegalLinks';

export function UpgradeSheet() {
  const {t} = useTranslation('subscription');
  const [prompt, setPrompt] = useAtom(upgradePromptAtom);
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const closeSheet = () => setPrompt(null);

  useEffect(() => {
    if (prompt && isSubscriber) {
      setPrompt(null);
      prompt.lockedAction?.();
    }
  }, [isSubscriber, prompt, setPrompt]);

  return (
    <Sheet
      isOpen={prompt !== null}
      leading={<AppLogo size={48} />}
      subtitle={t('alwaysFree')}
      title={t('title')}
      onClose={closeSheet}>
      <BenefitList />
      <Checkout />
      <LegalLinks onLeave={closeSheet} />
    </Sheet>
  );
}
