import {createReadStream} from 'node:fs';

import {parse} from 'csv-parse/sync';

import {ImportError} from '../ImportError.js';
import {decodeUtf8} from './decodeUtf8.js';
import {normalizeColumnName} from './tableRow.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 50;

type CsvHeader = {columns: string[]; delimiter: string; lineNumber: number};

async function readLeadingLines(filePath: string): Promise<string[]> {
  for await (const text of decodeUtf8(createReadStream(filePath), filePath)) {
    return text.split(/\r\n|\r|\n/, MAX_HEADER_LINE_NUMBER);
  }
  throw new ImportError(`${filePath} is empty`);
}

function parseColumns(line: string, delimiter: string): string[] {
  const [cells = []] = parse(line, {
    delimiter,
    trim: true,
    skip_records_with_error: true,
  });
  return cells.map(normalizeColumnName);
}

/**
 * Yields each leading line split by each delimiter, for the caller to recognize.
 * csv-parse's `delimiter_auto` throws on quoted fields (7.0.3).
 */
export async function* readHeaderCandidates(
  filePath: string,
): AsyncGenerator<CsvHeader> {
  for (const [index, line] of (await readLeadingLines(filePath)).entries()) {
    for (const delimiter of DELIMITERS) {
      yield {
        columns: parseColumns(line, delimiter),
        delimiter,
        lineNumber: index + 1,
      };
    }
  }
}

function countColumns({columns}: CsvHeader, name: string): number {
  return columns.filter(column => column === normalizeColumnName(name)).length;
}

/** The header is the first line with every required column, and it determines the delimiter. */
export async function findCsvHeader(
  filePath: string,
  requiredColumns: string[],
): Promise<CsvHeader> {
  let fewestMissingColumns = requiredColumns;
  for await (const header of readHeaderCandidates(filePath)) {
    const missingColumns = requiredColumns.filter(
      name => countColumns(header, name) === 0,
    );
    if (missingColumns.length < fewestMissingColumns.length) {
      fewestMissingColumns = missingColumns;
    }
    if (missingColumns.length > 0) {
      continue;
    }
    const repeatedColumn = requiredColumns.find(
      name => countColumns(header, name) > 1,
    );
    if (repeatedColumn !== undefined) {
      throw new ImportError(
        `${filePath} has more than one column named ${repeatedColumn}`,
      );
    }
    return header;
  }
  throw new ImportError(
    `${filePath} has no CSV header with the required columns; missing: ${fewestMissingColumns.join(', ')}`,
  );
}
