import {type AppStore, createAppStore} from '@/atoms/appStore';
import {positionAtom} from '@/atoms/location';
import type {Coordinates, Restroom} from '@/models/apiTypes';
import {getCell, getRestroomCell} from '@/models/cells';

import {createRestroom, USER_POSITION} from '../../test/builders';
import {createTestServices} from '../../test/createTestServices';
import {
  cacheViewedRestroomsAtom,
  getSavedRestrooms,
  restroomCacheAtom,
} from './restroomCache';

const SYDNEY = {lat: -33.87, lng: 151.21};
const PERTH = {lat: -31.95, lng: 115.86};

function viewCell(
  store: AppStore,
  center: Coordinates,
  restroomCount: number,
): Restroom[] {
  const restrooms = Array.from({length: restroomCount}, () =>
    createRestroom(center),
  );
  store.set(
    cacheViewedRestroomsAtom,
    [{cell: getCell(center), restrooms, loadedAtMs: 1}],
    center,
  );
  return restrooms;
}

describe('cacheViewedRestroomsAtom', () => {
  it('keeps the last 500 viewed', () => {
    const store = createAppStore(createTestServices());

    const earlier = viewCell(store, SYDNEY, 300);
    const later = viewCell(store, PERTH, 300);

    expect(store.get(restroomCacheAtom).restrooms).toEqual([
      ...later,
      ...earlier.slice(0, 200),
    ]);
  });

  it('evicts the restrooms nearest the user last', () => {
    const store = createAppStore(createTestServices());
    store.set(positionAtom, {
      ...USER_POSITION,
      accuracyMeters: 5,
      timestampMs: 0,
    });

    const nearby = viewCell(store, USER_POSITION, 20);
    viewCell(store, SYDNEY, 600);

    expect(store.get(restroomCacheAtom).restrooms).toEqual(
      expect.arrayContaining(nearby),
    );
  });

  it('drops a restroom that its cell no longer has', () => {
    const store = createAppStore(createTestServices());

    viewCell(store, SYDNEY, 1);
    viewCell(store, SYDNEY, 0);

    expect(store.get(restroomCacheAtom).restrooms).toEqual([]);
  });
});

describe('getSavedRestrooms', () => {
  it.each([
    {cachedAtMs: 3, expectedName: 'Cached'},
    {cachedAtMs: 1, expectedName: 'Downloaded'},
  ])(
    'returns the $expectedName copy when it is the newer one',
    ({cachedAtMs, expectedName}) => {
      const cached = createRestroom({name: 'Cached'});
      const cell = getRestroomCell(cached);
      const regionSnapshots = new Map([
        [
          cell,
          {cell, restrooms: [{...cached, name: 'Downloaded'}], loadedAtMs: 2},
        ],
      ]);

      const restrooms = getSavedRestrooms(
        [cell],
        {restrooms: [cached], loadedAtMsByCell: {[cell]: cachedAtMs}},
        regionSnapshots,
      );

      expect(restrooms).toMatchObject([{name: expectedName}]);
    },
  );
});
