import {getPosition} from 'suncalc';

import type {HoursRange, Restroom} from './apiTypes';
import {
  getMinuteOfWeek,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  parseMinuteOfDay,
} from './localTime';

type OpenStatus =
  | {kind: 'unknown'; isOpen: null}
  | {kind: 'daylight'; isOpen: boolean}
  | {kind: 'openAllDay'; isOpen: true}
  | {kind: 'openUntil'; isOpen: true; minuteOfDay: number}
  | {kind: 'opensToday'; isOpen: false; minuteOfDay: number}
  | {kind: 'opensLater'; isOpen: false; day: number; minuteOfDay: number}
  | {kind: 'closedAllWeek'; isOpen: false};

/** In minutes since Sunday 00:00 of the current week. */
interface Interval {
  start: number;
  end: number;
}

/** Covers the previous, current and next week, with touching ranges joined. */
function getOpenIntervals(ranges: readonly HoursRange[]): Interval[] {
  const intervals = [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK]
    .flatMap(weekStart =>
      ranges.map(({day, open, close, overnight}) => {
        const closeDay = overnight ? day + 1 : day;
        return {
          start: weekStart + day * MINUTES_PER_DAY + parseMinuteOfDay(open),
          end: weekStart + closeDay * MINUTES_PER_DAY + parseMinuteOfDay(close),
        };
      }),
    )
    .sort((first, second) => first.start - second.start);

  const joinedIntervals: Interval[] = [];
  for (const interval of intervals) {
    const previous = joinedIntervals.at(-1);
    if (previous && interval.start <= previous.end) {
      previous.end = Math.max(previous.end, interval.end);
    } else {
      joinedIntervals.push(interval);
    }
  }
  return joinedIntervals;
}

function getWeeklyStatus(
  ranges: readonly HoursRange[],
  minuteOfWeek: number,
): OpenStatus {
  const interval = getOpenIntervals(ranges).find(({end}) => end > minuteOfWeek);
  if (!interval) {
    return {kind: 'closedAllWeek', isOpen: false};
  }
  if (interval.start <= minuteOfWeek) {
    return interval.end - minuteOfWeek >= MINUTES_PER_DAY
      ? {kind: 'openAllDay', isOpen: true}
      : {
          kind: 'openUntil',
          isOpen: true,
          minuteOfDay: interval.end % MINUTES_PER_DAY,
        };
  }
  const minuteOfDay = interval.start % MINUTES_PER_DAY;
  const openingDay = Math.floor(interval.start / MINUTES_PER_DAY);
  return openingDay === Math.floor(minuteOfWeek / MINUTES_PER_DAY)
    ? {kind: 'opensToday', isOpen: false, minuteOfDay}
    : {kind: 'opensLater', isOpen: false, day: openingDay % 7, minuteOfDay};
}

export function getOpenStatus(
  {hours, timeZone, lat, lng}: Restroom,
  nowMs: number,
): OpenStatus {
  if (!hours) {
    return {kind: 'unknown', isOpen: null};
  }
  if (hours.hoursType === 'daylight') {
    return {
      kind: 'daylight',
      isOpen: getPosition(new Date(nowMs), lat, lng).altitude > 0,
    };
  }
  return getWeeklyStatus(hours.days, getMinuteOfWeek(nowMs, timeZone));
}
