import {ALL_DAYS, MINUTES_PER_DAY, MINUTES_PER_HOUR} from './weeklyHours.js';

export type HoursToken =
  | {type: 'days'; days: number[]}
  | {type: 'times'; openMinutes: number; closeMinutes: number}
  | {type: 'closed'};

const DAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
// Beyond these limits, published times are mostly am and pm mixed up: "12am-4pm", "9am-5:30am".
const EARLIEST_OPEN_MINUTES = 3 * MINUTES_PER_HOUR;
const LATEST_OVERNIGHT_CLOSE_MINUTES = 3 * MINUTES_PER_HOUR;

const SYNONYMS: [RegExp, string][] = [
  [/\s+/g, ' '],
  [/ ?(?:[-–—]|\bto\b) ?/g, '-'],
  [/(?<=\d) ?([ap])\.?m\b\.?/g, '$1m'],
  [/(?:12 ?)?\bnoon/g, '12pm'],
  [/(?:12 ?)?midnight/g, '12am'],
  [/^24\/7$|24 ?(?:hours|hrs)(?:-24 ?hrs)?/g, '12am-12am'],
  [/^(?:daily|every ?day)|(?:daily|every ?day)$/g, ''],
  [/weekdays/g, 'mon-fri'],
  [/weekends/g, 'sat-sun'],
];

const DAY = String.raw`(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:days?)?\b`;
const TIME = String.raw`(?:(?:1[0-2]|0?[1-9])(?:[:.][0-5]\d)?[ap]m|(?:[01]\d|2[0-3]):[0-5]\d|24:00)`;
const SEPARATOR = String.raw`(?:[-,;:.& ]|\band\b)*`;
const TOKEN_PATTERN = new RegExp(
  `(?:(?<firstDay>${DAY})(?:-(?<lastDay>${DAY}))?|(?<open>${TIME})-(?<close>${TIME})|closed)${SEPARATOR}`,
  'gy',
);

function parseMinutes(time: string): number {
  const [hour = 0, minute = 0] = time
    .split(/[:.]/)
    .map(part => Number.parseInt(part, 10));
  const hourOfDay = time.endsWith('m')
    ? (hour % 12) + (time.endsWith('pm') ? 12 : 0)
    : hour;
  return hourOfDay * MINUTES_PER_HOUR + minute;
}

function parseTimes(open: string, close: string): HoursToken | undefined {
  const openMinutes = parseMinutes(open);
  const closeMinutes = parseMinutes(close) || MINUTES_PER_DAY;
  const isOvernight = closeMinutes <= openMinutes;
  const isAllDay = openMinutes === 0 && closeMinutes >= MINUTES_PER_DAY - 1;
  const isDoubtful =
    open.endsWith('m') !== close.endsWith('m') ||
    openMinutes === MINUTES_PER_DAY ||
    (openMinutes < EARLIEST_OPEN_MINUTES && !isAllDay) ||
    (isOvernight && closeMinutes > LATEST_OVERNIGHT_CLOSE_MINUTES);
  if (isDoubtful || openMinutes === closeMinutes) {
    return undefined;
  }
  return {
    type: 'times',
    openMinutes,
    closeMinutes: closeMinutes + (isOvernight ? MINUTES_PER_DAY : 0),
  };
}

/** A range may wrap the week, as `sat-wed` does. */
function parseDays(firstDay: string, lastDay = firstDay): HoursToken {
  const firstIndex = DAY_PREFIXES.indexOf(firstDay.slice(0, 3));
  const lastIndex = DAY_PREFIXES.indexOf(lastDay.slice(0, 3));
  const twoWeeks = [...ALL_DAYS, ...ALL_DAYS];
  return {
    type: 'days',
    days: twoWeeks.slice(
      firstIndex,
      twoWeeks.indexOf(lastIndex, firstIndex) + 1,
    ),
  };
}

function parseToken(match: RegExpMatchArray): HoursToken | undefined {
  const {firstDay, lastDay, open, close} = match.groups ?? {};
  if (firstDay !== undefined) {
    return parseDays(firstDay, lastDay);
  }
  if (open !== undefined && close !== undefined) {
    return parseTimes(open, close);
  }
  return {type: 'closed'};
}

/** Returns undefined unless every character of `text` belongs to a plausible token. */
export function tokenizeHours(text: string): HoursToken[] | undefined {
  const normalizedText = SYNONYMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.trim().toLowerCase(),
  ).trim();
  const matches = [...normalizedText.matchAll(TOKEN_PATTERN)];
  if (matches.map(match => match[0]).join('') !== normalizedText) {
    return undefined;
  }
  const tokens = matches.map(parseToken);
  return tokens.every(token => token !== undefined) ? tokens : undefined;
}
