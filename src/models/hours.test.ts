import {
  createHoursRange,
  createRestroom,
  createWeeklyHours,
} from '../../test/builders';
import type {HoursRange} from './apiTypes';
import {getOpenStatus} from './hours';
import {DAYS_FROM_MONDAY} from './localTime';

const SUNDAY = 0;
const MONDAY = 1;
const TUESDAY = 2;
const SATURDAY = 6;

function getMelbourneTimestamp(day: number, time: string): number {
  return Date.parse(`2027-01-${10 + day}T${time}:00+11:00`);
}

function getStatusAt(ranges: HoursRange[], day: number, time: string) {
  return getOpenStatus(
    createRestroom({hours: createWeeklyHours(ranges)}),
    getMelbourneTimestamp(day, time),
  );
}

describe('getOpenStatus', () => {
  const splitMonday = [
    createHoursRange(MONDAY, '09:00', '12:00'),
    createHoursRange(MONDAY, '13:00', '18:00'),
  ];

  it('treats missing hours as neither open nor closed', () => {
    expect(getOpenStatus(createRestroom(), 0).isOpen).toBeNull();
  });

  it.each([
    {time: '00:10', expectedStatus: {kind: 'opensToday', minuteOfDay: 540}},
    {time: '09:00', expectedStatus: {kind: 'openUntil', minuteOfDay: 720}},
    {time: '12:00', expectedStatus: {kind: 'opensToday', minuteOfDay: 780}},
    {
      time: '18:00',
      expectedStatus: {kind: 'opensLater', day: MONDAY, minuteOfDay: 540},
    },
  ])(
    'returns $expectedStatus.kind at $time on a day with two ranges',
    ({time, expectedStatus}) => {
      expect(getStatusAt(splitMonday, MONDAY, time)).toMatchObject(
        expectedStatus,
      );
    },
  );

  it('carries an overnight range from Saturday into Sunday', () => {
    expect(
      getStatusAt(
        [createHoursRange(SATURDAY, '20:00', '02:00', true)],
        SUNDAY,
        '01:00',
      ),
    ).toMatchObject({kind: 'openUntil', minuteOfDay: 120});
  });

  it('joins ranges that meet at midnight', () => {
    const ranges = [
      createHoursRange(MONDAY, '18:00', '24:00'),
      createHoursRange(TUESDAY, '00:00', '03:00'),
    ];

    expect(getStatusAt(ranges, MONDAY, '23:00')).toMatchObject({
      kind: 'openUntil',
      minuteOfDay: 180,
    });
  });

  it('returns openAllDay at the end of a week that never closes', () => {
    const ranges = DAYS_FROM_MONDAY.map(day =>
      createHoursRange(day, '00:00', '24:00'),
    );

    expect(getStatusAt(ranges, SATURDAY, '23:59').kind).toBe('openAllDay');
  });

  it('uses the time zone of the restroom', () => {
    const restroom = createRestroom({
      hours: createWeeklyHours(splitMonday),
      timeZone: 'Australia/Perth',
    });

    expect(
      getOpenStatus(restroom, getMelbourneTimestamp(MONDAY, '20:00')).isOpen,
    ).toBe(true);
  });

  it.each([
    {time: '05:30', isOpen: false},
    {time: '06:45', isOpen: true},
    {time: '20:15', isOpen: true},
    {time: '21:15', isOpen: false},
  ])('follows the summer sun for daylight hours at $time', ({time, isOpen}) => {
    const restroom = createRestroom({hours: {hoursType: 'daylight'}});

    expect(
      getOpenStatus(restroom, getMelbourneTimestamp(MONDAY, time)),
    ).toEqual({kind: 'daylight', isOpen});
  });
});
