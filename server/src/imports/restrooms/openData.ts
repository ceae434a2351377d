import type {FileImportInput} from '../FileImportInput.js';
import type {ImportCounts} from '../importCounts.js';
import {ImportError} from '../ImportError.js';
import {readCsvRows} from '../tables/readCsvRows.js';
import {readGeoJsonRows} from '../tables/readGeoJsonRows.js';
import type {TableRow} from '../tables/tableRow.js';
import {importTableFiles} from './importTableFiles.js';
import {
  listMappedColumns,
  type OpenDataMapping,
  readMapping,
} from './openDataMapping.js';
import {getOpenDataId, mapOpenDataRow} from './openDataRows.js';

function readRows(
  filePath: string,
  mapping: OpenDataMapping,
): AsyncIterable<TableRow> {
  const columns = listMappedColumns(mapping);
  if (/\.(geo)?json$/i.test(filePath)) {
    return readGeoJsonRows(filePath, columns);
  }
  if (mapping.columns.position === undefined) {
    throw new ImportError(
      `${filePath} is read as CSV because its name does not end in .geojson or .json, but the mapping has no columns.position`,
    );
  }
  return readCsvRows(filePath, columns);
}

export async function importOpenData(
  input: FileImportInput & {mappingPath: string},
): Promise<ImportCounts> {
  const mapping = await readMapping(input.mappingPath);
  const {source, columns} = mapping;
  return importTableFiles(input, {
    // The prefix keeps a mapping from taking over a built-in source's records.
    source: {...source, id: `open-data/${source.id}`, tier: 'government'},
    readRows: filePath => readRows(filePath, mapping),
    identifyRow: row => ({
      externalId: getOpenDataId(row, columns),
      area: source.id,
    }),
    mapRow: row => mapOpenDataRow(row, mapping),
  });
}
