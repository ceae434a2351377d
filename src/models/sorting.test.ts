import {
  createConfirmedRestroom,
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../../test/builders';
import {sortByBestMatch} from './sorting';

describe('sortByBestMatch', () => {
  it('orders by confirmed needs, then listed needs, then distance', () => {
    const confirmed = createConfirmedRestroom(['shower'], offsetPosition(400));
    const listed = createRestroom({
      listedAttributes: {shower: true},
      ...offsetPosition(300),
    });
    const near = createRestroom(offsetPosition(100));
    const far = createRestroom(offsetPosition(200));

    expect(
      sortByBestMatch(
        [far, near, listed, confirmed],
        ['shower'],
        USER_POSITION,
      ),
    ).toEqual([confirmed, listed, near, far]);
  });
});
