import {QueryClient} from '@tanstack/react-query';
import {atom} from 'jotai';

import {MS_PER_MINUTE} from '@/models/localTime';

const UNUSED_QUERY_RETENTION_MS = 30 * MS_PER_MINUTE;

// The API client already retries with backoff.
export const queryClientAtom = atom(
  () =>
    new QueryClient({
      defaultOptions: {
        queries: {retry: false, gcTime: UNUSED_QUERY_RETENTION_MS},
      },
    }),
);
