import {Readable} from 'node:stream';

import {beforeEach} from 'vitest';

import type {Restroom} from '../../src/apiTypes.js';
import {withTransaction} from '../../src/database/pool.js';
import type {OsmFeature} from '../../src/imports/osm/osmFeature.js';
import {loadOsmRestrooms} from '../../src/imports/restrooms/osmRestrooms.js';
import {importToiletMap} from '../../src/imports/restrooms/toiletMap.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {type CsvRow, formatCsv} from './importFixtures.js';

/** A database that each test finds empty, with importers bound to it. */
export function setUpImportDatabase() {
  const {pool, databaseUrl} = setUpTestDatabase();
  const settings = {supportedCountries: ['US', 'CA', 'AU']};
  beforeEach(async () => {
    await pool.query(`
      DELETE FROM confirmations; DELETE FROM source_listings; DELETE FROM source_records;
      DELETE FROM restrooms; DELETE FROM sources WHERE imported_at IS NOT NULL`);
  });

  function importToiletMapText(text: string, allowRemovals = false) {
    const filePaths = [writeTemporaryFile('toilets.csv', text)];
    return importToiletMap({pool, settings, filePaths, allowRemovals});
  }

  function importToiletMapRows(rows: CsvRow[], {allowRemovals = false} = {}) {
    return importToiletMapText(formatCsv(rows), allowRemovals);
  }

  /** Every region has the same bounds, so they all overlap. */
  function importOsmFeatures(features: OsmFeature[], regionId = 1) {
    return withTransaction(pool, client =>
      loadOsmRestrooms({
        client,
        region: {id: regionId, name: 'test', bounds: [144, -38, 146, -37]},
        features: Readable.from(features),
        ...settings,
      }),
    );
  }

  /** The served restrooms, from south to north. */
  async function listRestrooms(): Promise<Restroom[]> {
    const {rows} = await pool.query<{restroom: Restroom}>(
      'SELECT response_json::json AS restroom FROM restrooms WHERE is_visible ORDER BY lat, name',
    );
    return rows.map(row => row.restroom);
  }

  async function listNames() {
    return (await listRestrooms()).map(restroom => restroom.name);
  }

  return {
    pool,
    databaseUrl,
    settings,
    importToiletMapText,
    importToiletMapRows,
    importOsmFeatures,
    listRestrooms,
    listNames,
  };
}
