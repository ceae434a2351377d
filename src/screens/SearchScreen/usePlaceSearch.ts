import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useState} from 'react';
import {useDebounce} from 'use-debounce';

import {lastCameraAtom} from '@/atoms/map';
import {getCell} from '@/models/cells';
import {useServices} from '@/services/ServicesContext';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
const TYPING_DEBOUNCE_MS = 200;

/** The previous results stay until the next ones arrive, so the list does not flicker. */
export function usePlaceSearch(query: string) {
  const {apiClient} = useServices();
  const store = useStore();
  const [geohash] = useState(() => {
    const camera = store.get(lastCameraAtom);
    return camera ? getCell(camera.center) : undefined;
  });
  const [q] = useDebounce(query, TYPING_DEBOUNCE_MS);
  const isEnabled = q.length >= MIN_QUERY_LENGTH;
  return useQuery({
    queryKey: ['places', q, geohash],
    queryFn: ({signal}) => apiClient.searchPlaces({q, geohash}, signal),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    staleTime: Infinity,
  });
}
