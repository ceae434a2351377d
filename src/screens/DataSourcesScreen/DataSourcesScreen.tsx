import {useTranslation} from 'react-i18next';

import {Page} from '@/components/ui/Page';
import {Text} from '@/components/ui/Text';

import {SourceList} from './components/SourceList';

export function DataSourcesScreen() {
  const {t} = useTranslation('settings');
  return (
    <Page title={t('sources.title')}>
      <Text color="muted">{t('sources.introduction')}</Text>
      <SourceList />
    </Page>
  );
}
