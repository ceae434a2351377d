import type {Coordinates} from '../../apiTypes.js';
import type {PositionFields} from '../../geography/position.js';
import type {SourceRecordFields} from '../../restrooms/sourceRecords.js';

/** An undefined field defers to a lower source. */
export type StatedFields = Omit<SourceRecordFields, keyof PositionFields>;

export type RowContent =
  | {status: 'active' | 'closed'; point: Coordinates; fields: StatedFields}
  /** Not a usable restroom: an earlier record with this id is dropped. */
  | {status: 'excluded'; reason: string}
  /** Unreadable: an earlier record with this id stays as it is. */
  | {status: 'invalid'; reason: string};

export type SourceRow = RowContent & {
  externalId: string;
  /** A file replaces the earlier rows of each area that it covers, and no others. */
  area: string;
  /** Identifies the row in reports, such as `line 12`. */
  location: string;
};

/** Joins the distinct, non-empty notes, one per line. */
export function joinNotes(notes: (string | undefined)[]): string | undefined {
  return [...new Set(notes.filter(Boolean))].join('\n') || undefined;
}
