import fc from 'fast-check';

import {
  createConfirmedRestroom,
  createRestroom,
  createTally,
} from '../../test/builders';
import {ATTRIBUTES} from './attributes';
import {getConfidenceLevel, isReportedClosed} from './confidence';

describe('getConfidenceLevel', () => {
  it('returns green for a confirmed single room and an empty profile', () => {
    expect(getConfidenceLevel(createConfirmedRestroom(), [])).toBe('green');
  });

  it('returns purple when a profile need is unknown', () => {
    expect(
      getConfidenceLevel(createConfirmedRestroom(['wheelchair']), [
        'wheelchair',
        'shower',
      ]),
    ).toBe('purple');
  });

  it('returns blue when every need is confirmed but single occupancy is not', () => {
    expect(
      getConfidenceLevel(
        createRestroom({tallies: [createTally('wheelchair', 5)]}),
        ['wheelchair'],
      ),
    ).toBe('blue');
  });

  it('returns the outline for an unconfirmed room of a stated type', () => {
    expect(
      getConfidenceLevel(createRestroom({sourceType: 'publicTyped'}), []),
    ).toBe('purpleOutlined');
  });

  it('drops the outline once single occupancy is absent', () => {
    const restroom = createRestroom({
      sourceType: 'publicTyped',
      tallies: [createTally('singleOccupancy', 0, 2)],
    });

    expect(getConfidenceLevel(restroom, [])).toBe('blue');
  });

  it('returns green exactly when votes, not listings, cover every need', () => {
    const attributes = fc.subarray(
      ATTRIBUTES.filter(attribute => attribute !== 'singleOccupancy'),
    );
    const listedAttributes = Object.fromEntries(
      ATTRIBUTES.map(attribute => [attribute, true]),
    );
    fc.assert(
      fc.property(attributes, attributes, (confirmedAttributes, needs) => {
        const level = getConfidenceLevel(
          createConfirmedRestroom(confirmedAttributes, {listedAttributes}),
          needs,
        );

        expect(level === 'green').toBe(
          needs.every(need => confirmedAttributes.includes(need)),
        );
      }),
      {seed: 1},
    );
  });
});

describe('isReportedClosed', () => {
  it.each([
    {now: '2027-01-31T23:59:00Z', expected: true},
    {now: '2027-02-01T00:00:00Z', expected: false},
  ])(
    'returns $expected at $now for a banner that ends on 1 February',
    ({now, expected}) => {
      expect(
        isReportedClosed(
          createRestroom({reportedClosedUntil: '2027-02-01T00:00:00Z'}),
          Date.parse(now),
        ),
      ).toBe(expected);
    },
  );
});
