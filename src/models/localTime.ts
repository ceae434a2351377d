export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Day numbers as screens list them. Day 0 is Sunday. */
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const ENGLISH_WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Converts the `HH:MM` in `text` to minutes since midnight. */
export function parseMinuteOfDay(text: string): number {
  const [, hours, minutes] = /(\d{1,2}):(\d{2})/.exec(text) ?? [];
  return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
}

// Intl calls cross into native code on Hermes, and every restroom on the map asks the same question.
const latestResultByTimeZone = new Map<
  string,
  {nowMs: number; minuteOfWeek: number}
>();

/** Minutes since Sunday 00:00 in the IANA `timeZone`. */
export function getMinuteOfWeek(nowMs: number, timeZone: string): number {
  const latestResult = latestResultByTimeZone.get(timeZone);
  if (latestResult?.nowMs === nowMs) {
    return latestResult.minuteOfWeek;
  }
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  }).format(nowMs);
  const day = ENGLISH_WEEKDAYS.findIndex(weekday => text.includes(weekday));
  // With `hour12: false`, some engines write midnight as 24:00.
  const minuteOfWeek =
    day * MINUTES_PER_DAY + (parseMinuteOfDay(text) % MINUTES_PER_DAY);
  latestResultByTimeZone.set(timeZone, {nowMs, minuteOfWeek});
  return minuteOfWeek;
}
