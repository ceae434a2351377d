import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';

import {offlineRegionsAtom} from '@/atoms/offlineRegions';
import {LinkRow} from '@/components/ui/LinkRow';
import {SectionHeading} from '@/components/ui/SectionHeading';
import {usePlusGate} from '@/hooks/usePlusGate';
import {waitingItemCountAtom} from '@/offline/contributionQueue';

const formatCount = (count: number) => (count > 0 ? String(count) : undefined);

export function OfflineSection() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {lockedBadge} = usePlusGate();
  const regionCount = useAtomValue(offlineRegionsAtom).length;
  const waitingItemCount = useAtomValue(waitingItemCountAtom);
  return (
    <>
      <SectionHeading title={t('section.offline')} />
      <LinkRow
        badge={lockedBadge}
        icon={CloudDownload}
        title={t('offlineRegions')}
        value={formatCount(regionCount)}
        onPress={() => navigation.navigate('OfflineRegions')}
      />
      <LinkRow
        icon={Send}
        title={t('waitingToSend')}
        value={formatCount(waitingItemCount)}
        onPress={() => navigation.navigate('ContributionQueue')}
      />
    </>
  );
}
