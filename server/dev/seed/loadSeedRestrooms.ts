import {Readable} from 'node:stream';

import type {Pool} from 'pg';

import {withTransaction} from '../../src/database/pool.js';
import {parseHoursText} from '../../src/imports/hours/parseHoursText.js';
import {loadSourceRows} from '../../src/imports/records/loadSourceRows.js';
import type {SourceRow} from '../../src/imports/records/sourceRow.js';
import {addRestroom} from '../../src/restrooms/addRestroom.js';
import type {ImportSource} from '../../src/sources/sourceQueries.js';
import {fromHoddle} from './city/frames.js';
import {toCoordinates} from './geometry.js';
import {CENTRAL_RESTROOMS} from './restrooms/centralRestrooms.js';
import {GRID_RESTROOMS} from './restrooms/gridRestrooms.js';
import {OUTER_RESTROOMS} from './restrooms/outerRestrooms.js';
import type {SeedRestroom} from './restrooms/seedRestroom.js';
import {addSeedContributions, createSeedIds} from './seedContributions.js';

export const SEED_COUNTRIES = ['AU'];
export const SEED_SOURCE: ImportSource = {
  id: 'seed',
  tier: 'government',
  name: 'Sample Council',
  attribution: 'Fictional restrooms and votes for development',
};

const LISTED_RESTROOMS = [
  ...CENTRAL_RESTROOMS,
  ...GRID_RESTROOMS,
  ...OUTER_RESTROOMS,
];
const COMMUNITY_RESTROOMS = [
  {name: 'Bookbinders’ Lane studio', point: fromHoddle(-560, 335)},
  {name: 'Corner pharmacy', point: fromHoddle(450, 705)},
  {name: 'Sturt Street laundry', point: fromHoddle(-430, -1400)},
];

// An imported record links to the nearest restroom within 25 m, which would give a real restroom seed votes.
const REFUSE_IMPORTS_SQL = `
  CREATE OR REPLACE FUNCTION refuse_import() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    RAISE 'Database % holds the fictional seed data. Set DATABASE_URL to an empty database to import real data.',
      current_database();
  END $$;
  CREATE OR REPLACE TRIGGER refuse_import BEFORE INSERT ON source_records FOR EACH ROW
  WHEN (NEW.source_id NOT IN ('${SEED_SOURCE.id}', 'community', 'moderator')) EXECUTE FUNCTION refuse_import()`;

function toSourceRow(restroom: SeedRestroom, index: number): SourceRow {
  const {
    point,
    hoursText,
    yesVotes: _yesVotes,
    noVotes: _noVotes,
    closedReportCount: _closedReportCount,
    ...statedFields
  } = restroom;
  return {
    status: 'active',
    externalId: String(index),
    area: SEED_SOURCE.id,
    location: `restroom ${index}`,
    point: toCoordinates(point),
    fields: {
      accessType: 'public',
      hours: hoursText ? parseHoursText(hoursText) : undefined,
      ...statedFields,
    },
  };
}

async function addContributions(pool: Pool): Promise<void> {
  const {rows} = await pool.query<{restroomId: string; index: number}>(
    'SELECT restroom_id AS "restroomId", external_id::integer AS index FROM source_records WHERE source_id = $1',
    [SEED_SOURCE.id],
  );
  for (const {restroomId, index} of rows) {
    const restroom = LISTED_RESTROOMS[index];
    if (restroom) {
      await addSeedContributions(pool, restroomId, index, restroom);
    }
  }
}

export async function loadSeedRestrooms(pool: Pool): Promise<void> {
  await withTransaction(pool, async client => {
    await client.query(REFUSE_IMPORTS_SQL);
    await loadSourceRows({
      client,
      source: SEED_SOURCE,
      rowStreams: [Readable.from(LISTED_RESTROOMS.map(toSourceRow))],
      supportedCountries: SEED_COUNTRIES,
      tracksLastRows: false,
    });
  });
  await addContributions(pool);
  for (const [index, {name, point}] of COMMUNITY_RESTROOMS.entries()) {
    await addRestroom(
      pool,
      {
        ...createSeedIds(LISTED_RESTROOMS.length, index),
        name,
        ...toCoordinates(point),
        roomType: 'single',
        keyScheme: 'none',
        listedAttributes: {secureLock: true},
      },
      SEED_COUNTRIES,
    );
  }
}
