import {offsetPosition, USER_POSITION} from '../../test/builders';
import {getProximity} from './proximity';

it.each([
  {distanceMeters: 149, accuracyMeters: 10, ageSeconds: 0, expected: 'onSite'},
  {distanceMeters: 151, accuracyMeters: 10, ageSeconds: 0, expected: 'tooFar'},
  {distanceMeters: 20, accuracyMeters: 65, ageSeconds: 30, expected: 'onSite'},
  {
    distanceMeters: 20,
    accuracyMeters: 500,
    ageSeconds: 0,
    expected: 'inaccurate',
  },
  {
    distanceMeters: 600,
    accuracyMeters: 500,
    ageSeconds: 0,
    expected: 'inaccurate',
  },
  {distanceMeters: 700, accuracyMeters: 500, ageSeconds: 0, expected: 'tooFar'},
  {distanceMeters: 20, accuracyMeters: 10, ageSeconds: 600, expected: 'noFix'},
])(
  'returns $expected at $distanceMeters m ± $accuracyMeters m for a fix $ageSeconds s old',
  ({distanceMeters, accuracyMeters, ageSeconds, expected}) => {
    const fix = {
      ...offsetPosition(distanceMeters),
      accuracyMeters,
      timestampMs: 0,
    };

    expect(getProximity(fix, USER_POSITION, ageSeconds * 1000)).toBe(expected);
  },
);
