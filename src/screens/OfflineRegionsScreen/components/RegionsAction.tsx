import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {usedRegionSlotCountAtom} from '@/atoms/offlineRegions';
import {isSubscriberAtom} from '@/atoms/subscription';
import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {usePlusGate} from '@/hooks/usePlusGate';
import {MAX_REGION_COUNT} from '@/models/offlineRegion';

export function RegionsAction() {
  const {t} = useTranslation('regions');
  const navigation = useNavigation();
  const isSubscriber = useAtomValue(isSubscriberAtom);
  const usedCount = useAtomValue(usedRegionSlotCountAtom);
  const {openUpgradeSheet} = usePlusGate();
  if (!isSubscriber) {
    return <Button label={t('getPlus')} onPress={openUpgradeSheet} />;
  }
  if (usedCount >= MAX_REGION_COUNT) {
    return <Notice icon={Info} message={t('limitReached')} />;
  }
  return (
    <Button
      icon={Plus}
      label={t('choose')}
      onPress={() => navigation.navigate('SelectRegion')}
    />
  );
}
