import {useTranslation} from 'react-i18next';

import {Page} from '@/components/ui/Page';
import {Text} from '@/components/ui/Text';
import {useServices} from '@/services/ServicesContext';

import {DiscretionSection} from './components/DiscretionSection';
import {EraseDataRow} from './components/EraseDataRow';
import {GeneralSection} from './components/GeneralSection';
import {OfflineSection} from './components/OfflineSection';
import {PlusCard} from './components/PlusCard';
import {ProfileSection} from './components/ProfileSection';

export function SettingsScreen() {
  const {t} = useTranslation('settings');
  const {device} = useServices();
  return (
    <Page title={t('title')}>
      <PlusCard />
      <ProfileSection />
      <DiscretionSection />
      <OfflineSection />
      <GeneralSection />
      <EraseDataRow />
      <Text className="mt-5 text-center" color="muted" variant="secondary">
        {t('version', {version: device.getAppVersion()})}
      </Text>
    </Page>
  );
}
