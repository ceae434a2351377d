import {
  createConfirmedRestroom,
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../../test/builders';
import {createViewport} from '../../test/createViewport';
import type {Restroom} from './apiTypes';
import {type ClusterItem, getExpansionZoom, getMapItems} from './clusters';

const viewport = createViewport({center: USER_POSITION, zoom: 16});

function getFirstCluster(restrooms: Restroom[]): ClusterItem {
  const [item] = getMapItems(restrooms, [], viewport);
  if (item?.kind !== 'cluster') {
    throw new Error(`expected a cluster, received ${item?.kind}`);
  }
  return item;
}

describe('getMapItems', () => {
  it('keeps restrooms that are far apart as pins', () => {
    const restrooms = [
      createRestroom(offsetPosition(200, 0)),
      createRestroom(offsetPosition(200, 180)),
    ];

    expect(getMapItems(restrooms, [], viewport).map(item => item.kind)).toEqual(
      ['pin', 'pin'],
    );
  });

  it('counts the green restrooms inside a cluster', () => {
    const restrooms = [
      createRestroom(),
      createRestroom(),
      createConfirmedRestroom(),
    ];

    expect(getMapItems(restrooms, [], viewport)).toMatchObject([
      {kind: 'cluster', restroomCount: 3, greenCount: 1},
    ]);
  });

  it('returns fewer than 100 items for a dense area on a large screen', () => {
    const restrooms = Array.from({length: 3000}, (_, index) =>
      createRestroom(offsetPosition(index, index * 137.5)),
    );
    const largeViewport = {
      ...createViewport({center: USER_POSITION, zoom: 13}),
      zoom: 16,
    };

    expect(getMapItems(restrooms, [], largeViewport).length).toBeLessThan(100);
  });

  it('counts every restroom once when it joins clusters to stay under the limit', () => {
    const restrooms = Array.from({length: 1000}, (_, index) =>
      createRestroom(offsetPosition(index, index * 137.5)),
    );
    const largeViewport = {
      ...createViewport({center: USER_POSITION, zoom: 13}),
      zoom: 16,
    };

    const shownRestrooms = getMapItems(restrooms, [], largeViewport).flatMap(
      item => (item.kind === 'pin' ? [item.restroom] : item.restrooms),
    );

    expect(shownRestrooms.map(({id}) => id).sort()).toEqual(
      restrooms.map(({id}) => id).sort(),
    );
  });

  it('omits the restrooms outside the viewport', () => {
    const center = offsetPosition(20_000);
    const restroom = createRestroom(center);
    const restrooms = [createRestroom(), restroom];

    expect(
      getMapItems(restrooms, [], createViewport({center, zoom: 16})),
    ).toMatchObject([{restroom}]);
  });

  it('keeps the id of a cluster when other restrooms load', () => {
    const restrooms = [createRestroom(), createRestroom()];
    const distantRestroom = createRestroom(offsetPosition(2000));

    expect(getFirstCluster([distantRestroom, ...restrooms]).id).toBe(
      getFirstCluster(restrooms).id,
    );
  });
});

describe('getExpansionZoom', () => {
  it.each([
    [60, 17],
    [25, 18],
    [12, 19],
    [2, Infinity],
  ])(
    'splits restrooms %d m apart at zoom %d',
    (distanceMeters, expectedZoom) => {
      const cluster = getFirstCluster([
        createRestroom(USER_POSITION),
        createRestroom(offsetPosition(distanceMeters)),
      ]);

      expect(getExpansionZoom(cluster, viewport.zoom)).toBe(expectedZoom);
    },
  );
});
