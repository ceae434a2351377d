import type {PoolClient} from 'pg';

import {withTransaction} from '../../database/pool.js';
import {
  type ImportSource,
  markSourceImported,
  saveSource,
} from '../../sources/sourceQueries.js';
import type {FileImportInput} from '../FileImportInput.js';
import {
  addOutcomeCounts,
  createImportCounts,
  createNoUsableRowError,
  type ImportCounts,
  recordSkippedRow,
} from '../importCounts.js';
import {ImportError} from '../ImportError.js';
import {assertNotTruncated} from '../truncation.js';
import {
  compareStagedPlaces,
  type PlaceRecord,
  saveStagedPlaces,
  stagePlaces,
} from './placeRecords.js';
import {readGeonamesFile} from './readGeonamesFile.js';
import {rebuildSearchIndex} from './searchIndex.js';
import {saveStates, type StateRecord} from './stateRecords.js';

// The tier orders restroom fields, of which GeoNames states none.
const GEONAMES_SOURCE: ImportSource = {
  id: 'geonames',
  tier: 'openStreetMap',
  name: 'GeoNames',
  attribution: 'Place names and postal codes from GeoNames, CC BY 4.0',
  url: 'https://www.geonames.org',
};

/** A country's numeric postal codes have one length, unless a spreadsheet turned 0800 into 800. */
async function assertLeadingZerosKept(client: PoolClient): Promise<void> {
  const {rows} = await client.query<{example: string}>(`
    SELECT country_code || ' ' || min(postal_code::numeric) AS example
    FROM staged_places
    WHERE postal_code ~ '^[0-9]+$'
    GROUP BY country_code
    HAVING min(length(postal_code)) < max(length(postal_code)) AND NOT bool_or(postal_code LIKE '0%')`);
  if (rows[0]) {
    throw new ImportError(
      `Postal code ${rows[0].example} has lost its leading zeros, as happens in a spreadsheet. Import the file as downloaded.`,
    );
  }
}

/** Imports any mix of GeoNames city, postal-code and admin1 files in one transaction. */
export async function importGeonames({
  pool,
  settings,
  filePaths,
  allowRemovals,
}: FileImportInput): Promise<ImportCounts> {
  const counts = createImportCounts();
  const statesByKey = new Map<string, StateRecord>();

  async function* readPlaces(): AsyncGenerator<PlaceRecord> {
    for (const filePath of filePaths) {
      for await (const row of readGeonamesFile(
        filePath,
        settings.supportedCountries,
      )) {
        if ('skipReason' in row) {
          recordSkippedRow(counts, row.skipReason, row.location);
          continue;
        }
        const {place, state} = row;
        if (state) {
          statesByKey.set(
            `${state.source} ${state.countryCode} ${state.stateCode}`,
            state,
          );
        }
        if (place) {
          yield place;
        }
      }
    }
  }

  await withTransaction(pool, async client => {
    await stagePlaces(client, readPlaces());
    await assertLeadingZerosKept(client);
    if (!allowRemovals) {
      assertNotTruncated(await compareStagedPlaces(client));
    }
    addOutcomeCounts(counts, await saveStagedPlaces(client));
    addOutcomeCounts(
      counts,
      await saveStates(client, [...statesByKey.values()]),
    );
    if (counts.added + counts.updated + counts.unchanged === 0) {
      throw createNoUsableRowError(counts);
    }
    await saveSource(client, GEONAMES_SOURCE);
    if (counts.added + counts.updated + counts.hidden > 0) {
      await markSourceImported(client, GEONAMES_SOURCE.id);
    }
    await rebuildSearchIndex(client);
  });
  return counts;
}
