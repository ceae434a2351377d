import {basename} from 'node:path';

import {withTransaction} from '../../database/pool.js';
import type {ImportSource} from '../../sources/sourceQueries.js';
import type {FileImportInput} from '../FileImportInput.js';
import type {ImportCounts} from '../importCounts.js';
import {loadSourceRows} from '../records/loadSourceRows.js';
import type {RowContent, SourceRow} from '../records/sourceRow.js';
import type {TableRow} from '../tables/tableRow.js';

/** How one publisher's CSV or GeoJSON describes restrooms. */
export type TableFormat = {
  source: ImportSource;
  readRows: (filePath: string) => AsyncIterable<TableRow>;
  identifyRow: (row: TableRow) => Pick<SourceRow, 'externalId' | 'area'>;
  mapRow: (row: TableRow) => RowContent;
};

async function* readSourceRows(
  format: TableFormat,
  filePath: string,
  locationPrefix: string,
): AsyncGenerator<SourceRow> {
  for await (const row of format.readRows(filePath)) {
    const content: RowContent =
      row.parseError === undefined
        ? format.mapRow(row)
        : {status: 'invalid', reason: row.parseError};
    const location = locationPrefix + row.location;
    yield {location, ...format.identifyRow(row), ...content};
  }
}

/** Imports the files, which are the parts of one download, in one transaction. */
export function importTableFiles(
  {pool, settings, filePaths, allowRemovals}: FileImportInput,
  format: TableFormat,
): Promise<ImportCounts> {
  const rowStreams = filePaths.map(filePath =>
    readSourceRows(
      format,
      filePath,
      filePaths.length > 1 ? `${basename(filePath)} ` : '',
    ),
  );
  return withTransaction(pool, client =>
    loadSourceRows({
      client,
      source: format.source,
      rowStreams,
      supportedCountries: settings.supportedCountries,
      tracksLastRows: true,
      allowRemovals,
    }),
  );
}
