import {createViewport} from '../../test/FakeMap';
import {
  USER_POSITION,
  createConfirmedRestroom,
  createRestroom,
  offsetPosition,
} from '../../test/builders';
import {createClusterIndex, getMapItems} from './clusters';

const viewport = createViewport({center: USER_POSITION, zoom: 16});

describe('getMapItems', () => {
  it('keeps restrooms that are far apart as pins', () => {
    const index = createClusterIndex(
      [
        createRestroom(offsetPosition(200, 0)),
        createRestroom(offsetPosition(200, 180)),
      ],
      [],
    );

    expect(getMapItems(index, viewport).map(item => item.kind)).toEqual([
      'pin',
      'pin',
    ]);
  });

  it('counts the green restrooms inside a cluster', () => {
    const index = createClusterIndex(
      [createRestroom(), createRestroom(), createConfirmedRestroom()],
      [],
    );

    expect(getMapItems(index, viewport)).toMatchObject([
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

    expect(
      getMapItems(createClusterIndex(restrooms, []), largeViewport).length,
    ).toBeLessThan(100);
  });
});
