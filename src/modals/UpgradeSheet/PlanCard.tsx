import {clsx} from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import type {Offer} from '@/services/BillingService';
import {joinForSpeech} from '@/utils/joinText';

interface PlanCardProps {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  offer: {plan, localizedPrice},
  isSelected,
  onSelect,
}: PlanCardProps) {
  const {t} = useTranslation('subscription');
  const name = t(`plan.${plan}.name`);
  const period = t(`plan.${plan}.period`);
  return (
    <Touchable
      accessibilityLabel={joinForSpeech([name, `${localizedPrice} ${period}`])}
      accessibilityRole="radio"
      aria-checked={isSelected}
      className={clsx(
        'min-w-[48%] max-w-full grow rounded-button',
        isSelected
          ? 'border-2 border-brand bg-brand-tint p-3.5'
          : 'border border-outline bg-surface p-[15px]',
      )}
      onPress={onSelect}>
      <View className="flex-row items-center justify-between gap-2">
        <Text weight="semibold">{name}</Text>
        <Icon
          color={isSelected ? 'brand' : 'outline'}
          icon={isSelected ? CircleCheck : Circle}
        />
      </View>
      <Text variant="title">{localizedPrice}</Text>
      <Text color="muted" variant="secondary">
        {period}
      </Text>
    </Touchable>
  );
}
