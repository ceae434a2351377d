import {useAtomValue} from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useTranslation} from 'react-i18next';

import {entitlementAtom, isSubscriberAtom} from '@/atoms/subscription';
import {BenefitList} from '@/components/subscription/BenefitList';
import {PurchaseNotice} from '@/components/subscription/PurchaseNotice';
import {usePurchase} from '@/components/subscription/usePurchase';
import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {Page} from '@/components/ui/Page';
import {SectionHeading} from '@/components/ui/SectionHeading';
import {useFormatters} from '@/hooks/useFormatters';
import {usePlusGate} from '@/hooks/usePlusGate';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/ServicesContext';

export function SubscriptionScreen() {
  const {t} = useTranslation('subscription');
  const {billing} = useServices();
  const {formatDate} = useFormatters();
  const showToast = useToast();
  const entitlement = useAtomValue(entitlementAtom);
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const {openUpgradeSheet} = usePlusGate();
  const {restore, isRestoring, outcome} = usePurchase();
  const openStore = () =>
    billing
      .openSubscriptionSettings()
      .catch(() => showToast(t('outcome.failed')));

  const footer = (
    <>
      {outcome && <PurchaseNotice outcome={outcome} />}
      {isSubscriber ? (
        <Button label={t('manage')} variant="secondary" onPress={openStore} />
      ) : (
        <Button label={t('resubscribe')} onPress={openUpgradeSheet} />
      )}
      <Button
        isLoading={isRestoring}
        label={t('restore')}
        variant="plain"
        onPress={restore}
      />
    </>
  );
  return (
    <Page footer={footer} title={t('title')}>
      {entitlement && isSubscriber ? (
        <Notice
          icon={BadgeCheck}
          message={t('active.message', {
            date: formatDate(Date.parse(entitlement.expiresAt)),
          })}
          title={t(`active.title.${entitlement.plan}`)}
          tone="brand"
        />
      ) : (
        <Notice
          icon={CalendarX}
          message={t('lapsed.message')}
          title={t('lapsed.title')}
          tone="warning"
        />
      )}
      <SectionHeading title={t('included')} />
      <BenefitList />
    </Page>
  );
}
