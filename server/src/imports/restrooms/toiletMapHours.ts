import {parseHoursText} from '../hours/parseHoursText.js';
import {joinNotes, type StatedFields} from '../records/sourceRow.js';

const SENTENCE_BOUNDARY_PATTERN = /\n|\.\s/;
// Holiday hours and extra hours for key holders leave the regular week as listed.
const EXCEPTION_PATTERN = /holiday|christmas|easter|anzac|good friday|mlak/i;
const CONDITION_PATTERN =
  /summer|winter|season|saving|\bevents?\b|temporar|further notice|\bopen(ed)?( only)? (when|during|for|on request)\b/i;
const CLOCK_TIME_PATTERN = /(\d\d?)(?:[:.](\d\d))?\s*([ap])\.?m\b/g;

function findClockTimes(text: string): string[] {
  return [...text.toLowerCase().matchAll(CLOCK_TIME_PATTERN)].map(
    ([, hour, minute = '00', period]) => `${Number(hour)}:${minute}${period}`,
  );
}

/** Whether the note gives times, seasons or conditions that the listed hours lack. */
function qualifiesHours(note: string, hoursText: string): boolean {
  const listedTimes = findClockTimes(hoursText);
  return note
    .split(SENTENCE_BOUNDARY_PATTERN)
    .filter(sentence => !EXCEPTION_PATTERN.test(sentence))
    .some(
      sentence =>
        CONDITION_PATTERN.test(sentence) ||
        findClockTimes(sentence).some(time => !listedTimes.includes(time)),
    );
}

/** Maps the OpeningHours and OpeningHoursNote columns. */
export function mapToiletMapHours(
  openingHours: string,
  note: string,
): StatedFields {
  const text = openingHours.replace(/^(open:\s*|opening hours unknown$)/i, '');
  if (text === '' && note === '') {
    return {};
  }
  const hours = qualifiesHours(note, text) ? undefined : parseHoursText(text);
  return hours
    ? {hours, hoursNote: note || null}
    : {hours: null, hoursNote: joinNotes([text, note])};
}
