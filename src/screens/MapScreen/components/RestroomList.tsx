import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {coarsePositionAtom} from '@/atoms/location';
import {needsAtom} from '@/atoms/profile';
import {Button} from '@/components/ui/Button';
import type {Restroom} from '@/models/apiTypes';
import {isInBounds} from '@/models/geometry';
import {sortByBestMatch, sortByDistance} from '@/models/sorting';

import type {MapCamera} from '../useMapCamera';
import type {MapResults} from '../useMapResults';
import {ListActions} from './ListActions';
import {ListEmptyState} from './ListEmptyState';
import {ListHeader, type SortOrder} from './ListHeader';
import {RestroomRow} from './RestroomRow';
import {StatusPill} from './StatusPill';

const CONTENT_STYLE = {paddingHorizontal: 20, paddingBottom: 12};

interface RestroomListProps {
  camera: MapCamera;
  results: MapResults;
}

export function RestroomList({
  camera: {viewport, locateUser},
  results,
}: RestroomListProps) {
  const {t} = useTranslation('map');
  const navigation = useNavigation();
  const needs = useAtomValue(needsAtom);
  const position = useAtomValue(coarsePositionAtom);
  const [sortOrder, setSortOrder] = useState<SortOrder>('distance');
  const {visibleRestrooms, status, widenArea} = results;
  const origin = position ?? viewport?.center;
  const isNearby =
    position !== null &&
    viewport !== null &&
    isInBounds(position, viewport.bounds);

  const restrooms = useMemo(() => {
    if (!origin) {
      return [];
    }
    return sortOrder === 'distance'
      ? sortByDistance(visibleRestrooms, origin)
      : sortByBestMatch(visibleRestrooms, needs, origin);
  }, [needs, origin, sortOrder, visibleRestrooms]);
  const openDetail = useCallback(
    (restroom: Restroom) => navigation.navigate('RestroomDetail', {restroom}),
    [navigation],
  );

  return (
    <View className="mb-2 flex-1">
      {restrooms.length === 0 ? (
        <ListEmptyState results={results} onLocate={locateUser} />
      ) : (
        <FlashList
          contentContainerStyle={CONTENT_STYLE}
          data={restrooms}
          keyExtractor={restroom => restroom.id}
          ListFooterComponent={
            status ? null : (
              <Button
                className="mt-2"
                label={t('status.empty.action')}
                variant="plain"
                onPress={widenArea}
              />
            )
          }
          ListHeaderComponent={
            <>
              <ListHeader
                sortOrder={sortOrder}
                title={t(isNearby ? 'list.nearby' : 'list.inArea', {
                  count: restrooms.length,
                })}
                onSort={setSortOrder}
              />
              <ListActions
                className="-mt-1 border-b border-divider"
                onLocate={locateUser}
              />
              <StatusPill className="mt-3" results={results} />
            </>
          }
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item}) => (
            <RestroomRow restroom={item} onPress={openDetail} />
          )}
        />
      )}
    </View>
  );
}
