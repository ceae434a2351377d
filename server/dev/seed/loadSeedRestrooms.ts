import type {Pool} from 'pg';

import type {Answer} from '../../src/apiTypes.js';
import {addConfirmation} from '../../src/confirmations/addConfirmation.js';
import {withTransaction} from '../../src/database/pool.js';
import {parseHoursText} from '../../src/imports/hours/parseHoursText.js';
import {loadSourceRows} from '../../src/imports/records/loadSourceRows.js';
import type {SourceRow} from '../../src/imports/records/sourceRow.js';
import {addClosedReport} from '../../src/reports/addClosedReport.js';
import {addRestroom} from '../../src/restrooms/addRestroom.js';
import type {ImportSource} from '../../src/sources/sourceQueries.js';
import {hoddle} from './city/frames.js';
import {toCoordinates} from './geometry.js';
import {CENTRAL_RESTROOMS} from './restrooms/centralRestrooms.js';
import {GRID_RESTROOMS} from './restrooms/gridRestrooms.js';
import {OUTER_RESTROOMS} from './restrooms/outerRestrooms.js';
import type {SeedRestroom, VoteCounts} from './restrooms/seedRestroom.js';

export const SEED_COUNTRIES = ['AU'];
export const SEED_SOURCE: ImportSource = {
  id: 'seed',
  tier: 'government',
  name: 'Sample Council',
  attribution: 'Fictional restrooms and votes for development',
};

const DAY_MS = 24 * 60 * 60 * 1000;
const LATEST_VOTE_AGE_DAYS = 3;
const LISTED_RESTROOMS = [
  ...CENTRAL_RESTROOMS,
  ...GRID_RESTROOMS,
  ...OUTER_RESTROOMS,
].map(splitSeedRestroom);
const COMMUNITY_RESTROOMS = [
  {name: 'Bookbinders’ Lane studio', point: hoddle(-560, 335)},
  {name: 'Corner pharmacy', point: hoddle(450, 705)},
  {name: 'Sturt Street laundry', point: hoddle(-430, -1400)},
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

/** Fixed ids make a second load a resend, which changes nothing. */
function createSeedId(groupIndex: number, itemIndex: number): string {
  return `${String(groupIndex).padStart(8, '0')}-5eed-4000-8000-${String(itemIndex).padStart(12, '0')}`;
}

async function* readSourceRows(): AsyncGenerator<SourceRow> {
  for (const [
    index,
    {point, hoursText, listing},
  ] of LISTED_RESTROOMS.entries()) {
    yield {
      status: 'active',
      externalId: String(index),
      area: SEED_SOURCE.id,
      location: `restroom ${index}`,
      point: toCoordinates(point),
      fields: {
        accessType: 'public',
        hours: hoursText ? parseHoursText(hoursText) : undefined,
        ...listing,
      },
    };
  }
}

function splitSeedRestroom({
  point,
  hoursText,
  yesVotes = {},
  noVotes = {},
  closedReportCount = 0,
  ...listing
}: SeedRestroom) {
  return {
    point,
    hoursText,
    listing,
    answerSets: getAnswerSets(yesVotes, noVotes),
    closedReportCount,
  };
}

/** Returns one set of answers per visitor, which together give the vote counts. */
function getAnswerSets(
  yesVotes: VoteCounts,
  noVotes: VoteCounts,
): Record<string, Answer>[] {
  const spreadVotes = (counts: VoteCounts, answer: Answer) =>
    Array.from(
      {length: Math.max(0, ...Object.values(counts))},
      (_, visitorIndex) =>
        Object.fromEntries(
          Object.entries(counts)
            .filter(([, count]) => visitorIndex < count)
            .map(([attribute]) => [attribute, answer]),
        ),
    );
  return [...spreadVotes(yesVotes, 'yes'), ...spreadVotes(noVotes, 'no')];
}

async function addContributions(pool: Pool): Promise<void> {
  const {rows} = await pool.query<{restroomId: string; index: number}>(
    'SELECT restroom_id AS "restroomId", external_id::integer AS index FROM source_records WHERE source_id = $1',
    [SEED_SOURCE.id],
  );
  for (const {restroomId, index} of rows) {
    const {answerSets = [], closedReportCount = 0} =
      LISTED_RESTROOMS[index] ?? {};
    for (const [
      visitorIndex,
      {singleOccupancy = 'unsure', ...answers},
    ] of answerSets.entries()) {
      const id = createSeedId(index, visitorIndex);
      const createdAt = new Date(
        Date.now() - (LATEST_VOTE_AGE_DAYS + visitorIndex) * DAY_MS,
      );
      await addConfirmation(
        pool,
        {id, installId: id, restroomId, singleOcc: singleOccupancy, answers},
        createdAt,
      );
    }
    for (
      let visitorIndex = 0;
      visitorIndex < closedReportCount;
      visitorIndex += 1
    ) {
      const id = createSeedId(index, visitorIndex);
      await addClosedReport(
        pool,
        restroomId,
        {id, installId: id, reason: 'closed'},
        new Date(),
      );
    }
  }
}

export async function loadSeedRestrooms(pool: Pool): Promise<void> {
  await withTransaction(pool, async client => {
    await client.query(REFUSE_IMPORTS_SQL);
    await loadSourceRows({
      client,
      source: SEED_SOURCE,
      rowStreams: [readSourceRows()],
      supportedCountries: SEED_COUNTRIES,
      tracksLastRows: false,
    });
  });
  await addContributions(pool);
  for (const [index, {name, point}] of COMMUNITY_RESTROOMS.entries()) {
    const id = createSeedId(LISTED_RESTROOMS.length, index);
    await addRestroom(
      pool,
      {
        id,
        installId: id,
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
