import {createStore} from 'jotai';

import {isOnlineAtom, recordRequestAtom} from './connectivity';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

it('goes online when a request sent while offline is answered', async () => {
  const store = createStore();
  store.set(isOnlineAtom, false);

  store.set(recordRequestAtom, Promise.resolve());
  await flushPromises();

  expect(store.get(isOnlineAtom)).toBe(true);
});

it('stays offline when a request from before the disconnection is answered', async () => {
  const store = createStore();
  store.set(recordRequestAtom, Promise.resolve());

  store.set(isOnlineAtom, false);
  await flushPromises();

  expect(store.get(isOnlineAtom)).toBe(false);
});
