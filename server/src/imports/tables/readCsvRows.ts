import {Readable} from 'node:stream';

import {CsvError, parse} from 'csv-parse';

import {ImportError} from '../ImportError.js';
import {readFileWithProgress} from '../progress.js';
import {findCsvHeader} from './csvHeader.js';
import {decodeUtf8} from './decodeUtf8.js';
import type {TableRow} from './tableRow.js';

const MAX_RECORD_BYTES = 1024 * 1024;
const LINE_ENDINGS = ['\r\n', '\n', '\r'];
const LINE_ENDING_PATTERN = /\r\n|\n|\r/g;

export type CsvRecord = {values: string[]; lineNumber: number};

export async function* readCsvRecords(
  filePath: string,
  delimiter: string,
): AsyncGenerator<CsvRecord> {
  const records: AsyncIterable<string[]> = Readable.from(
    decodeUtf8(readFileWithProgress(filePath), filePath),
  ).compose(
    parse({
      delimiter,
      record_delimiter: LINE_ENDINGS,
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      max_record_size: MAX_RECORD_BYTES,
    }),
  );
  // csv-parse's own line count is a record's last line, and counts a quoted CRLF twice.
  let lineNumber = 1;
  try {
    for await (const values of records) {
      yield {values, lineNumber};
      lineNumber += 1 + (values.join().match(LINE_ENDING_PATTERN)?.length ?? 0);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw new ImportError(
      error.code === 'CSV_QUOTE_NOT_CLOSED'
        ? `${filePath} is truncated: it ends inside a quoted field`
        : `${filePath} is not valid CSV: ${error.message}`,
    );
  }
}

export function assertLastRecordComplete(
  filePath: string,
  lastRecord: CsvRecord | undefined,
  fieldCount: number,
): void {
  if (lastRecord && lastRecord.values.length < fieldCount) {
    throw new ImportError(
      `${filePath} is truncated: its last row, line ${lastRecord.lineNumber}, has ${lastRecord.values.length} of ${fieldCount} fields`,
    );
  }
}

export async function* readCsvRows(
  filePath: string,
  requiredColumns: string[],
): AsyncGenerator<TableRow> {
  const header = await findCsvHeader(filePath, requiredColumns);
  const {columns} = header;
  let lastRecord: CsvRecord | undefined;
  for await (const record of readCsvRecords(filePath, header.delimiter)) {
    const {values, lineNumber} = record;
    if (lineNumber <= header.lineNumber || values.every(value => !value)) {
      continue;
    }
    lastRecord = record;
    const matchesHeader =
      values.length >= columns.length &&
      values.slice(columns.length).every(value => !value);
    yield {
      location: `line ${lineNumber}`,
      cells: new Map(columns.map((name, index) => [name, values[index] ?? ''])),
      parseError: matchesHeader
        ? undefined
        : `field count differs from the header's ${columns.length}`,
    };
  }
  assertLastRecordComplete(filePath, lastRecord, columns.length);
}
