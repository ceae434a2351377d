import {parseHoursText} from '../hours/parseHoursText.js';
import {joinNotes, type StatedFields} from '../records/sourceRow.js';

const SENTENCE_BOUNDARY_PATTERN = /\n|\.\s/;
// Holiday hours and extra hours for key holders leave the regular week as listed.
const EXCEPTION_PATTERN = /holiday|christmas|easter|anzac|good friday|mlak/i;
const OTHER_SCHEDULE_PATTERN =
  /\d\s*[ap]\.?m\b|summer|winter|season|saving|\bevents?\b|temporar|further notice|\bopen(ed)?( only)? (when|during|for|on request)\b/i;

/** Whether the note gives times, seasons or conditions that the listed hours lack. */
function qualifiesHours(note: string): boolean {
  return note
    .split(SENTENCE_BOUNDARY_PATTERN)
    .some(
      sentence =>
        OTHER_SCHEDULE_PATTERN.test(sentence) &&
        !EXCEPTION_PATTERN.test(sentence),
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
  const hours = qualifiesHours(note) ? undefined : parseHoursText(text);
  return hours
    ? {hours, hoursNote: note || null}
    : {hours: null, hoursNote: joinNotes([text, note])};
}
