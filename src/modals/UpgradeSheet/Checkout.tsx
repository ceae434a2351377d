import {useQuery} from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PurchaseNotice} from '@/components/subscription/PurchaseNotice';
import {usePurchase} from '@/components/subscription/usePurchase';
import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import type {Plan} from '@/models/apiTypes';
import {useServices} from '@/services/ServicesContext';

import {PlanCard} from './PlanCard';

export function Checkout() {
  const {t} = useTranslation(['subscription', 'common']);
  const {billing} = useServices();
  const {
    data: offers,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    networkMode: 'always',
  });
  const {buy, restore, isBuying, isRestoring, outcome} = usePurchase();
  const [chosenPlan, setChosenPlan] = useState<Plan | null>(null);
  const plan = chosenPlan ?? offers?.[0]?.plan;
  const isPurchaseInProgress =
    outcome === 'pending' || outcome === 'unverified';
  return (
    <>
      {plan && (
        <View
          accessibilityLabel={t('plans')}
          accessibilityRole="radiogroup"
          className="mb-3 flex-row flex-wrap gap-2">
          {offers?.map(offer => (
            <PlanCard
              key={offer.plan}
              isSelected={offer.plan === plan}
              offer={offer}
              onSelect={() => setChosenPlan(offer.plan)}
            />
          ))}
        </View>
      )}
      {!plan && isFetching && (
        <View
          accessible
          accessibilityLabel={t('common:loading')}
          accessibilityRole="progressbar"
          className="mb-3 h-26 flex-row gap-2">
          <View className="flex-1 rounded-button bg-surface-tint" />
          <View className="flex-1 rounded-button bg-surface-tint" />
        </View>
      )}
      {!plan && !isFetching && (
        <Notice
          className="mb-3"
          icon={CloudAlert}
          message={t('offersError')}
          tone="warning"
        />
      )}
      {outcome && <PurchaseNotice outcome={outcome} />}
      {plan ? (
        <Button
          isDisabled={isPurchaseInProgress || isRestoring}
          isLoading={isBuying}
          label={t('subscribe')}
          onPress={() => buy(plan)}
        />
      ) : (
        <Button
          isLoading={isFetching}
          label={t(isFetching ? 'common:loading' : 'common:retry')}
          onPress={refetch}
        />
      )}
      <Button
        isDisabled={isBuying}
        isLoading={isRestoring}
        label={t('restore')}
        variant="plain"
        onPress={restore}
      />
    </>
  );
}
