import {createHoursRange} from '../../test/builders';
import {
  addPeriod,
  getInitialPeriods,
  getPeriodError,
  type Period,
  setPeriodTime,
  toHoursRanges,
  toWeekSchedule,
} from './weekSchedule';

function createPeriod(open: string, close: string, overnight = false): Period {
  return {open, close, overnight};
}

it('orders ranges by day and opening time', () => {
  const ranges = [
    createHoursRange(0, '22:00', '02:00', true),
    createHoursRange(1, '08:00', '12:00'),
    createHoursRange(1, '13:00', '17:00'),
  ];

  expect(toHoursRanges(toWeekSchedule([...ranges].reverse()))).toEqual(ranges);
});

it.each([
  [createPeriod('18:00', '01:00'), 'closeNotAfterOpen'],
  [createPeriod('18:00', '18:00'), 'closeNotAfterOpen'],
  [createPeriod('18:00', '01:00', true), undefined],
  [createPeriod('11:00', '14:00'), 'overlap'],
  [createPeriod('08:00', '01:00', true), 'overlap'],
  [createPeriod('12:00', '14:00'), undefined],
])('after 09:00 to 12:00, gives %j the error %s', (period, expectedError) => {
  expect(getPeriodError(period, [createPeriod('09:00', '12:00')])).toBe(
    expectedError,
  );
});

it('reads a close at midnight as the end of the day', () => {
  expect(
    setPeriodTime(createPeriod('09:00', '17:00'), 'close', '00:00'),
  ).toEqual(createPeriod('09:00', '24:00'));
});

it('clears the overnight flag once the close is after the open', () => {
  expect(
    setPeriodTime(createPeriod('18:00', '01:00', true), 'close', '23:00'),
  ).toEqual(createPeriod('18:00', '23:00'));
});

it('starts Sunday from the last open day before it', () => {
  const schedule = toWeekSchedule([
    createHoursRange(1, '08:00', '18:00'),
    createHoursRange(5, '10:00', '16:00'),
  ]);

  expect(getInitialPeriods(schedule, 0)).toEqual([
    createPeriod('10:00', '16:00'),
  ]);
});

it('ends an added period at midnight at the latest', () => {
  expect(addPeriod([createPeriod('09:00', '21:30')]).at(-1)).toEqual(
    createPeriod('22:30', '24:00'),
  );
});
