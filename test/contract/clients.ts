import type {ApiClient} from '@/api/ApiClient';
import {createApiClient} from '@/api/createApiClient';

import {FakeApiClient} from '../../dev/fakes/FakeApiClient';
import {createPlace, createRestroom} from '../builders';

export function getServerUrl(): string {
  const url = process.env.CONTRACT_API_URL;
  if (!url) {
    throw new Error('CONTRACT_API_URL is not set; run npm run test:contract');
  }
  return url;
}

/** Both hold a restroom near USER_POSITION and a place named Richmond. */
export const CLIENTS: Array<[name: string, client: ApiClient]> = [
  [
    'FakeApiClient',
    new FakeApiClient({restrooms: [createRestroom()], places: [createPlace()]}),
  ],
  ['the real client and server', createApiClient(getServerUrl())],
];
