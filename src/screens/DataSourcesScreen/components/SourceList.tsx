import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Database from 'lucide-react-native/icons/database';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {nowMsAtom} from '@/atoms/appState';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {SkeletonRows} from '@/components/ui/SkeletonRows';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/hooks/useFormatters';
import {useServices} from '@/services/ServicesContext';

import {SourceLink} from './SourceLink';

export function SourceList() {
  const {t} = useTranslation(['settings', 'common']);
  const {apiClient} = useServices();
  const {formatAge} = useFormatters();
  const nowMs = useAtomValue(nowMsAtom);
  const {
    data: sources,
    errorUpdateCount,
    isLoading,
    refetch,
  } = useQuery({
    queryKey: ['sources'],
    queryFn: () => apiClient.getSources(),
    networkMode: 'offlineFirst',
  });

  // An automatic retry must not replace the error with the skeleton.
  if (isLoading && errorUpdateCount === 0) {
    return <SkeletonRows rowCount={3} />;
  }
  if (!sources) {
    return (
      <EmptyState
        icon={CloudAlert}
        message={t('sources.error.message')}
        title={t('sources.error.title')}>
        <Button
          isLoading={isLoading}
          label={t('common:retry')}
          variant="secondary"
          onPress={refetch}
        />
      </EmptyState>
    );
  }
  if (sources.length === 0) {
    return (
      <EmptyState
        icon={Database}
        message={t('sources.empty.message')}
        title={t('sources.empty.title')}
      />
    );
  }
  return sources.map(({name, attribution, disclaimer, url, importedAt}) => (
    <View key={name} className="mt-3 gap-1 rounded-button bg-surface-tint p-4">
      <Text accessibilityRole="header" weight="semibold">
        {name}
      </Text>
      <Text variant="secondary">{attribution}</Text>
      {disclaimer !== null && <Text variant="secondary">{disclaimer}</Text>}
      {url !== null && <SourceLink url={url} />}
      <Text color="muted" variant="secondary">
        {t('sources.updated', {age: formatAge(Date.parse(importedAt), nowMs)})}
      </Text>
    </View>
  ));
}
