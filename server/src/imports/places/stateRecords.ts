import {feature as findCountry} from '@rapideditor/country-coder';
import type {PoolClient} from 'pg';

import {normalizeText} from '../../search/normalizeText.js';
import type {OutcomeCount} from '../importCounts.js';

export type StateRecord = {
  source: 'geonamesAdmin1' | 'geonamesPostal';
  countryCode: string;
  stateCode: string;
  name: string;
};

function getQualifiers({name, countryCode}: StateRecord): string {
  const country = findCountry(countryCode)?.properties;
  return normalizeText([name, country?.nameEn, country?.iso1A3].join(' '));
}

/** Upserts `states`. The counts are those of admin1 rows, since a postal state is not a row of its own. */
export async function saveStates(
  client: PoolClient,
  states: StateRecord[],
): Promise<OutcomeCount[]> {
  const {rows} = await client.query<OutcomeCount>(
    `WITH incoming (source, country_code, state_code, name, qualifiers) AS (
       SELECT * FROM json_to_recordset($1)
         AS state (source text, "countryCode" text, "stateCode" text, name text, qualifiers text)
     ), saved AS (
       INSERT INTO state_records AS state (source, country_code, state_code, name, qualifiers)
       SELECT * FROM incoming
       ON CONFLICT (source, country_code, state_code)
         DO UPDATE SET name = excluded.name, qualifiers = excluded.qualifiers WHERE state <> excluded
     )
     SELECT
       CASE WHEN previous.name IS NULL THEN 'added' WHEN previous.name = incoming.name THEN 'unchanged' ELSE 'updated' END
         AS outcome,
       count(*)::integer AS "rowCount"
     FROM incoming LEFT JOIN state_records previous USING (source, country_code, state_code)
     WHERE source = 'geonamesAdmin1'
     GROUP BY outcome`,
    [
      JSON.stringify(
        states.map(state => ({...state, qualifiers: getQualifiers(state)})),
      ),
    ],
  );
  return rows;
}
