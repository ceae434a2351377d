import {createRestroom} from '../../test/builders';
import {getKeyStatus} from './keyAccess';

const NOON_MS = Date.parse('2027-01-11T12:00:00+11:00');
const MIDNIGHT_MS = Date.parse('2027-01-11T00:00:00+11:00');

describe('getKeyStatus', () => {
  it.each([
    ['none', 'MLAK', 'notNeeded'],
    ['MLAK', 'MLAK', 'userKeyOpens'],
    ['MLAK', 'RADAR', 'keyRequired'],
    ['MLAK', 'none', 'keyRequired'],
  ] as const)(
    'for a %s lock and a %s key returns %s',
    (keyScheme, userKey, expectedStatus) => {
      expect(getKeyStatus(createRestroom({keyScheme}), userKey, NOON_MS)).toBe(
        expectedStatus,
      );
    },
  );

  const afterHoursRestroom = createRestroom({
    afterHoursKeyScheme: 'MLAK',
    hours: {hoursType: 'daylight'},
  });

  it('needs no after-hours key during opening hours', () => {
    expect(getKeyStatus(afterHoursRestroom, 'none', NOON_MS)).toBe('notNeeded');
  });

  it('needs the after-hours key outside opening hours', () => {
    expect(getKeyStatus(afterHoursRestroom, 'none', MIDNIGHT_MS)).toBe(
      'keyRequired',
    );
  });
});
