import type {HoursRange} from './apiTypes';
import {
  DAYS_FROM_MONDAY,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  parseMinuteOfDay,
} from './localTime';

/** The server takes 42 ranges a week. */
const MAX_PERIODS_PER_DAY = 6;
const NEW_PERIOD_GAP_MINUTES = 60;
const NEW_PERIOD_DURATION_MINUTES = 180;
const DAYS_PER_WEEK = 7;

export type Period = Omit<HoursRange, 'day'>;

/** The periods of each day, indexed from Sunday. A closed day has none. */
export type WeekSchedule = Period[][];

export type PeriodError = 'closeNotAfterOpen' | 'overlap';

export const ALL_DAY_PERIOD: Period = {
  open: '00:00',
  close: '24:00',
  overnight: false,
};
export const DEFAULT_PERIOD: Period = {
  open: '09:00',
  close: '17:00',
  overnight: false,
};
export const ALWAYS_OPEN_SCHEDULE: WeekSchedule = Array.from(
  {length: DAYS_PER_WEEK},
  () => [ALL_DAY_PERIOD],
);

export function toWeekSchedule(ranges: readonly HoursRange[]): WeekSchedule {
  return Array.from({length: DAYS_PER_WEEK}, (_, day) =>
    ranges
      .filter(range => range.day === day)
      .map(({open, close, overnight}) => ({open, close, overnight})),
  );
}

export function toHoursRanges(schedule: WeekSchedule): HoursRange[] {
  return schedule.flatMap((periods, day) =>
    periods
      .map(period => ({day, ...period}))
      .sort(
        (first, second) =>
          parseMinuteOfDay(first.open) - parseMinuteOfDay(second.open),
      ),
  );
}

export function isAllDay(periods: readonly Period[]): boolean {
  return (
    periods.length === 1 &&
    periods.every(
      ({open, close}) =>
        open === ALL_DAY_PERIOD.open && close === ALL_DAY_PERIOD.close,
    )
  );
}

export function canBeOvernight({open, close}: Period): boolean {
  return close <= open;
}

/** A time picker has no 24:00, so a close at 00:00 means the end of the day. */
export function setPeriodTime(
  period: Period,
  boundary: 'open' | 'close',
  time: string,
): Period {
  const changed = {
    ...period,
    [boundary]:
      boundary === 'close' && time === ALL_DAY_PERIOD.open
        ? ALL_DAY_PERIOD.close
        : time,
  };
  return {...changed, overnight: changed.overnight && canBeOvernight(changed)};
}

function getClosingMinute({close, overnight}: Period): number {
  return parseMinuteOfDay(close) + (overnight ? MINUTES_PER_DAY : 0);
}

export function getPeriodError(
  period: Period,
  earlierPeriods: readonly Period[],
): PeriodError | undefined {
  if (canBeOvernight(period) && !period.overnight) {
    return 'closeNotAfterOpen';
  }
  const hasOverlap = earlierPeriods.some(
    other =>
      parseMinuteOfDay(period.open) < getClosingMinute(other) &&
      parseMinuteOfDay(other.open) < getClosingMinute(period),
  );
  return hasOverlap ? 'overlap' : undefined;
}

export function findInvalidDay(schedule: WeekSchedule): number | undefined {
  return DAYS_FROM_MONDAY.find(day =>
    schedule[day]?.some((period, index, periods) =>
      getPeriodError(period, periods.slice(0, index)),
    ),
  );
}

export function setDayPeriods(
  schedule: WeekSchedule,
  days: readonly number[],
  periods: Period[],
): WeekSchedule {
  return schedule.map((currentPeriods, day) =>
    days.includes(day) ? periods : currentPeriods,
  );
}

/** What a day starts with when it is switched on: the periods of the nearest open day before it. */
export function getInitialPeriods(
  schedule: WeekSchedule,
  day: number,
): Period[] {
  const precedingDays = [
    ...schedule.slice(day),
    ...schedule.slice(0, day),
  ].reverse();
  return precedingDays.find(periods => periods.length > 0) ?? [DEFAULT_PERIOD];
}

function toTimeText(minuteOfDay: number): string {
  return [
    Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minuteOfDay % MINUTES_PER_HOUR,
  ]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function canAddPeriod(periods: readonly Period[]): boolean {
  return (
    periods.length > 0 &&
    periods.length < MAX_PERIODS_PER_DAY &&
    !isAllDay(periods)
  );
}

/** The new period follows the last one where the day has room. */
export function addPeriod(periods: readonly Period[]): Period[] {
  const openingMinute =
    Math.max(...periods.map(getClosingMinute)) + NEW_PERIOD_GAP_MINUTES;
  if (openingMinute >= MINUTES_PER_DAY) {
    return [...periods, DEFAULT_PERIOD];
  }
  const closingMinute = Math.min(
    openingMinute + NEW_PERIOD_DURATION_MINUTES,
    MINUTES_PER_DAY,
  );
  return [
    ...periods,
    {
      open: toTimeText(openingMinute),
      close: toTimeText(closingMinute),
      overnight: false,
    },
  ];
}
