import {basename} from 'node:path';

import {ImportError} from '../ImportError.js';
import {readHeaderCandidates} from '../tables/csvHeader.js';
import {
  assertLastRecordComplete,
  type CsvRecord,
  readCsvRecords,
} from '../tables/readCsvRows.js';
import {
  GEONAMES_FORMATS,
  type GeonamesFormat,
  type GeonamesRow,
} from './geonamesRows.js';

function matchesFormat(values: string[], format: GeonamesFormat): boolean {
  return (
    values.length >= format.fieldCount &&
    values.slice(format.fieldCount).every(value => value === '') &&
    format.firstFieldPattern.test(values[0] ?? '')
  );
}

async function detectFormat(filePath: string) {
  for await (const candidate of readHeaderCandidates(filePath)) {
    const format = GEONAMES_FORMATS.find(known =>
      matchesFormat(candidate.columns, known),
    );
    if (format) {
      return {format, delimiter: candidate.delimiter};
    }
  }
  throw new ImportError(
    `${filePath} is not a GeoNames file: expected rows of 19 fields (cities), 12 (postal codes) or 4 (admin1 codes)`,
  );
}

function parseRow(
  values: string[],
  format: GeonamesFormat,
  supportedCountries: string[],
): GeonamesRow {
  if (
    !matchesFormat(values, format) ||
    values.some(value => value.includes('\0'))
  ) {
    return {skipReason: `not a row of ${format.fieldCount} GeoNames fields`};
  }
  const countryCode = format.getCountryCode(values)?.toUpperCase() ?? '';
  return supportedCountries.includes(countryCode)
    ? format.parseRow(
        values.map(value => value.normalize().trim()),
        countryCode,
      )
    : {
        skipReason: `outside SUPPORTED_COUNTRIES (${supportedCountries.join()})`,
      };
}

export async function* readGeonamesFile(
  filePath: string,
  supportedCountries: string[],
): AsyncGenerator<GeonamesRow & {location: string}> {
  const {format, delimiter} = await detectFormat(filePath);
  let lastRecord: CsvRecord | undefined;
  for await (const record of readCsvRecords(filePath, delimiter)) {
    if (record.values.some(Boolean)) {
      lastRecord = record;
      yield {
        ...parseRow(record.values, format, supportedCountries),
        location: `${basename(filePath)} line ${record.lineNumber}`,
      };
    }
  }
  assertLastRecordComplete(filePath, lastRecord, format.fieldCount);
}
