import type {Hours} from '../../apiTypes.js';
import {type HoursToken, tokenizeHours} from './hoursTokens.js';
import {
  ALL_DAYS,
  createWeeklyHours,
  DAYLIGHT_HOURS,
  type MinuteRange,
} from './weeklyHours.js';

const DAYLIGHT_PATTERN =
  /^(daylight hours|dawn\s*(to|-)\s*dusk|sunrise\s*(to|-)\s*sunset)$/i;

/** Either no day is named, or each list of days comes before its times. */
function hasValidOrder(tokens: HoursToken[]): boolean {
  return (
    tokens.every(token => token.type === 'times') ||
    (tokens[0]?.type === 'days' && tokens.at(-1)?.type !== 'days')
  );
}

function hasOverlap(ranges: MinuteRange[]): boolean {
  return ranges.some((range, index) =>
    ranges
      .slice(index + 1)
      .some(
        other =>
          other.day === range.day &&
          other.openMinutes < range.closeMinutes &&
          range.openMinutes < other.closeMinutes,
      ),
  );
}

/**
 * Parses English hours such as `Mon-Fri 9am-5pm, Sat 10am-2pm`. Returns
 * undefined for text that is seasonal, contradictory or only partly understood.
 */
export function parseHoursText(text: string): Hours | undefined {
  if (DAYLIGHT_PATTERN.test(text)) {
    return DAYLIGHT_HOURS;
  }
  const tokens = tokenizeHours(text);
  if (tokens === undefined || !hasValidOrder(tokens)) {
    return undefined;
  }
  const ranges: MinuteRange[] = [];
  const closedDays: number[] = [];
  let days = ALL_DAYS;
  for (const [index, token] of tokens.entries()) {
    if (token.type === 'days') {
      const continuesList = tokens[index - 1]?.type === 'days';
      days = continuesList ? [...days, ...token.days] : token.days;
    } else if (token.type === 'closed') {
      closedDays.push(...days);
    } else {
      const {openMinutes, closeMinutes} = token;
      ranges.push(...days.map(day => ({day, openMinutes, closeMinutes})));
    }
  }
  const isContradictory =
    hasOverlap(ranges) || ranges.some(({day}) => closedDays.includes(day));
  return isContradictory ? undefined : createWeeklyHours(ranges);
}
