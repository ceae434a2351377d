import {atom, createStore} from 'jotai';

import {observeRequests} from '@/api/observeRequests';
import type {Services} from '@/services/Services';

import {recordRequestAtom} from './connectivity';
import {migrateStorage} from './storage';

const providedServicesAtom = atom<Services | null>(null);

/** Gives atoms the services that components get from `useServices`. */
export const servicesAtom = atom(get => {
  const services = get(providedServicesAtom);
  if (!services) {
    throw new Error(
      'servicesAtom was read from a store that createAppStore did not create',
    );
  }
  return services;
});

export type AppStore = ReturnType<typeof createStore>;

export function createAppStore(services: Services): AppStore {
  migrateStorage(services.storage);
  const store = createStore();
  const apiClient = observeRequests(services.apiClient, response =>
    store.set(recordRequestAtom, response),
  );
  store.set(providedServicesAtom, {...services, apiClient});
  return store;
}
