import {useAtom} from 'jotai';
import {RESET} from 'jotai/utils';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';

import {recentSearchesAtom} from '@/atoms/recentSearches';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {SectionHeading} from '@/components/ui/SectionHeading';
import type {Place} from '@/models/apiTypes';

import {PlaceRow} from './PlaceRow';

export function RecentSearches({onSelect}: {onSelect: (place: Place) => void}) {
  const {t} = useTranslation('search');
  const [places, setPlaces] = useAtom(recentSearchesAtom);
  if (places.length === 0) {
    return (
      <EmptyState
        icon={Search}
        message={t('start.message')}
        title={t('start.title')}
      />
    );
  }
  return (
    <>
      <SectionHeading title={t('recent')} />
      {places.map(place => (
        <PlaceRow
          key={place.id}
          place={place}
          onPress={() => onSelect(place)}
        />
      ))}
      <Button
        className="mt-2"
        label={t('clearRecent')}
        variant="plain"
        onPress={() => setPlaces(RESET)}
      />
    </>
  );
}
