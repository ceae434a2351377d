import type {Hours, HoursRange} from '../../apiTypes.js';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6];
export const DAYLIGHT_HOURS: Hours = {hoursType: 'daylight'};

/** Minutes count from the start of `day`, so an overnight range closes after 1440. */
export type MinuteRange = {
  day: number;
  openMinutes: number;
  closeMinutes: number;
};

function formatTime(minutes: number): string {
  return [Math.floor(minutes / MINUTES_PER_HOUR), minutes % MINUTES_PER_HOUR]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function formatRange(range: MinuteRange): HoursRange {
  const {day, openMinutes, closeMinutes} = range;
  const overnight = closeMinutes > MINUTES_PER_DAY;
  return {
    day,
    open: formatTime(openMinutes),
    close: formatTime(
      overnight ? closeMinutes - MINUTES_PER_DAY : closeMinutes,
    ),
    overnight,
  };
}

export function createWeeklyHours(ranges: MinuteRange[]): Hours | undefined {
  if (ranges.length === 0) {
    return undefined;
  }
  const days = [...ranges]
    .sort(
      (first, second) =>
        first.day - second.day || first.openMinutes - second.openMinutes,
    )
    .map(formatRange);
  return {hoursType: 'weekly', days, editedAt: null};
}
