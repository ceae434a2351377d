import {LRUCache} from 'lru-cache';
import OpeningHours from 'opening_hours';

import type {Hours} from '../../apiTypes.js';
import {
  ALL_DAYS,
  createWeeklyHours,
  DAYLIGHT_HOURS,
  type MinuteRange,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from './weeklyHours.js';

const DAYLIGHT_PATTERN = /^(Mo-Su )?(sunrise-sunset|dawn-dusk)$/i;
// Without a position, opening_hours substitutes fixed times for these events.
const SOLAR_EVENT_PATTERN = /sunrise|sunset|dawn|dusk/i;
const MAX_CACHED_VALUES = 10_000;

/**
 * opening_hours works in the process time zone, so the reference week is built
 * from local dates. It starts on a Sunday and has no clock change in any zone.
 */
function getReferenceDate(day: number): Date {
  return new Date(2024, 0, 7 + day);
}

function getMinutesOfDay(date: Date): number {
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

function evaluateWeek(value: string): MinuteRange[] {
  const schedule = new OpeningHours(value);
  // A warning means that the library guessed, as when it reads "9-5" as 09:00 to 05:00.
  if (!schedule.isWeekStable() || schedule.getWarnings().length > 0) {
    return [];
  }
  const ranges: MinuteRange[] = [];
  for (const day of ALL_DAYS) {
    const intervals = schedule.getOpenIntervals(
      getReferenceDate(day),
      getReferenceDate(day + 1),
    );
    for (const [start, end, isUnknown, comment] of intervals) {
      if (isUnknown || comment !== undefined) {
        return [];
      }
      ranges.push({
        day,
        openMinutes: getMinutesOfDay(start),
        closeMinutes: getMinutesOfDay(end) || MINUTES_PER_DAY,
      });
    }
  }
  return ranges;
}

/** Whether two ranges meet at midnight and together last less than a day. */
function isOvernightPair(evening: MinuteRange, morning: MinuteRange): boolean {
  return (
    morning.day === (evening.day + 1) % ALL_DAYS.length &&
    evening.closeMinutes === MINUTES_PER_DAY &&
    morning.openMinutes === 0 &&
    morning.closeMinutes < evening.openMinutes
  );
}

function joinOvernightRanges(ranges: MinuteRange[]): MinuteRange[] {
  return ranges
    .filter(range => !ranges.some(evening => isOvernightPair(evening, range)))
    .map(range => {
      const morning = ranges.find(other => isOvernightPair(range, other));
      const closeMinutes = range.closeMinutes + (morning?.closeMinutes ?? 0);
      return {...range, closeMinutes};
    });
}

function evaluateHours(value: string): Hours | undefined {
  if (SOLAR_EVENT_PATTERN.test(value)) {
    return DAYLIGHT_PATTERN.test(value) ? DAYLIGHT_HOURS : undefined;
  }
  try {
    return createWeeklyHours(joinOvernightRanges(evaluateWeek(value)));
  } catch {
    // opening_hours throws on invalid syntax, and on holiday rules without a country.
    return undefined;
  }
}

// Evaluation is the slowest step of mapping a row, and chains repeat their values.
const hoursCache = new LRUCache<string, {hours: Hours | undefined}>({
  max: MAX_CACHED_VALUES,
  memoMethod: value => ({hours: evaluateHours(value)}),
});

/** Parses an `opening_hours` value. Returns undefined unless every week is the same. */
export function parseOsmHours(value: string): Hours | undefined {
  return hoursCache.memo(value).hours;
}
