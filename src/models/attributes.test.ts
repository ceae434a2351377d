import {createRestroom, createTally} from '../../test/builders';
import {getAttributeState, isListedOnly} from './attributes';

describe('getAttributeState', () => {
  it.each([
    {yesWeight: 1, noWeight: 0, expectedState: 'unknown'},
    {yesWeight: 2, noWeight: 0, expectedState: 'confirmed'},
    {yesWeight: 3, noWeight: 2, expectedState: 'confirmed'},
    {yesWeight: 2, noWeight: 2, expectedState: 'unknown'},
    {yesWeight: 0, noWeight: 1, expectedState: 'unknown'},
    {yesWeight: 1, noWeight: 2, expectedState: 'absent'},
  ])(
    'returns $expectedState for $yesWeight yes and $noWeight no',
    ({yesWeight, noWeight, expectedState}) => {
      const restroom = createRestroom({
        tallies: [createTally('shower', yesWeight, noWeight)],
      });

      expect(getAttributeState(restroom, 'shower')).toBe(expectedState);
    },
  );

  it('returns unknown for an attribute that is only listed', () => {
    expect(
      getAttributeState(
        createRestroom({listedAttributes: {shower: true}}),
        'shower',
      ),
    ).toBe('unknown');
  });
});

describe('isListedOnly', () => {
  it('returns false once visitors report the attribute absent', () => {
    const restroom = createRestroom({
      listedAttributes: {shower: true},
      tallies: [createTally('shower', 0, 2)],
    });

    expect(isListedOnly(restroom, 'shower')).toBe(false);
  });
});
