import {useAtom, useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isSubscriberAtom, isUpgradeSheetOpenAtom} from '@/atoms/subscription';
import {BenefitList} from '@/components/subscription/BenefitList';
import {AppLogo} from '@/components/ui/AppLogo';
import {Sheet} from '@/components/ui/Sheet';

import {Checkout} from './Checkout';
import {LegalLinks} from './LegalLinks';

export function UpgradeSheet() {
  const {t} = useTranslation('subscription');
  const [isOpen, setIsOpen] = useAtom(isUpgradeSheetOpenAtom);
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const closeSheet = () => setIsOpen(false);
  return (
    <Sheet
      isOpen={isOpen && !isSubscriber}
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
