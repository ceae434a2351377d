import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {isOnlineAtom} from '@/atoms/connectivity';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {SkeletonRows} from '@/components/ui/SkeletonRows';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {Place} from '@/models/apiTypes';

import {usePlaceSearch} from '../usePlaceSearch';
import {PlaceRow} from './PlaceRow';

interface SearchResultsProps {
  query: string;
  onClear: () => void;
  onSelect: (place: Place) => void;
}

export function SearchResults({query, onClear, onSelect}: SearchResultsProps) {
  const {t} = useTranslation(['search', 'common']);
  const navigation = useNavigation();
  const isOnline = useAtomValue(isOnlineAtom);
  const {
    data: places,
    errorUpdateCount,
    isFetching,
    isPlaceholderData,
    refetch,
  } = usePlaceSearch(query);
  useAnnouncement(
    places?.length ? t('resultCount', {count: places.length}) : null,
  );

  const isUnanswered = !places || isPlaceholderData;
  if (!isOnline && isUnanswered) {
    return (
      <EmptyState
        icon={WifiOff}
        message={t('offline.message')}
        title={t('offline.title')}>
        <Button
          label={t('offline.action')}
          variant="secondary"
          onPress={navigation.goBack}
        />
      </EmptyState>
    );
  }
  // Unlike `isError`, the count outlasts an automatic retry.
  if (errorUpdateCount > 0 && isUnanswered) {
    return (
      <EmptyState
        icon={CloudAlert}
        message={t('error.message')}
        title={t('error.title')}>
        <Button
          isLoading={isFetching}
          label={t('common:retry')}
          variant="secondary"
          onPress={refetch}
        />
      </EmptyState>
    );
  }
  if (!places) {
    return <SkeletonRows />;
  }
  if (places.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        message={t('noResults.message')}
        title={t('noResults.title')}>
        <Button
          label={t('noResults.action')}
          variant="secondary"
          onPress={onClear}
        />
      </EmptyState>
    );
  }
  return places.map(place => (
    <PlaceRow
      key={place.id}
      place={place}
      query={query}
      onPress={() => onSelect(place)}
    />
  ));
}
