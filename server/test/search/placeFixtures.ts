import {Readable} from 'node:stream';

import type {Geometry} from 'geojson';
import type {Pool} from 'pg';

import {withTransaction} from '../../src/database/pool.js';
import type {OsmTags} from '../../src/imports/osm/osmFeature.js';
import {importGeonames} from '../../src/imports/places/importGeonames.js';
import {loadOsmPlaces} from '../../src/imports/places/osmPlaces.js';
import {searchPlaces} from '../../src/search/searchPlaces.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';

type State = {
  countryCode: string;
  admin1Code: string;
  abbreviation: string;
  name: string;
};
type LatLng = [lat: number, lng: number];
export type TestFeature = {properties: OsmTags; geometry: Geometry};

const SUPPORTED_COUNTRIES = ['US', 'CA', 'AU'];

export function createState(
  countryCode: string,
  admin1Code: string,
  abbreviation: string,
  name: string,
): State {
  return {countryCode, admin1Code, abbreviation, name};
}

export const VICTORIA = createState('AU', '07', 'VIC', 'Victoria');

export function createStateRow({countryCode, admin1Code, name}: State): string {
  return `${countryCode}.${admin1Code}\t${name}\t${name}\t1`;
}

export function createCityRow(
  id: number,
  name: string,
  state: State,
  [lat, lng]: LatLng,
  population = 20_000,
): string {
  return `${id}\t${name}\t${name}\t\t${lat}\t${lng}\tP\tPPL\t${state.countryCode}\t\t${state.admin1Code}\t\t\t\t${population}\t\t0\tEtc/UTC\t2026-01-01`;
}

export function createPostalRow(
  postalCode: string,
  name: string,
  state: State,
  [lat, lng]: LatLng,
): string {
  return `${state.countryCode}\t${postalCode}\t${name}\t${state.name}\t${state.abbreviation}\t\t\t\t\t${lat}\t${lng}\t4`;
}

/** Imports one file per array of rows. */
export function importGeonamesRows(
  pool: Pool,
  files: string[][],
  allowRemovals = false,
) {
  return importGeonames({
    pool,
    settings: {supportedCountries: SUPPORTED_COUNTRIES},
    filePaths: files.map((rows, index) =>
      writeTemporaryFile(`file${index}.txt`, rows.join('\n')),
    ),
    allowRemovals,
  });
}

export function createNode(
  properties: OsmTags,
  [lat, lng]: LatLng,
): TestFeature {
  return {properties, geometry: {type: 'Point', coordinates: [lng, lat]}};
}

/** A way that runs 0.01 degrees east. */
export function createStreet(name: string, [lat, lng]: LatLng): TestFeature {
  return {
    properties: {highway: 'residential', name},
    geometry: {
      type: 'LineString',
      coordinates: [
        [lng, lat],
        [lng + 0.01, lat],
      ],
    },
  };
}

export function importOsmFeatures(
  pool: Pool,
  features: TestFeature[],
  regionId = 1,
): Promise<number> {
  return withTransaction(pool, client =>
    loadOsmPlaces({
      client,
      region: {id: regionId, name: 'test', bounds: [-180, -90, 180, 90]},
      features: Readable.from(
        features.map((feature, index) => ({
          ...feature,
          type: 'Feature',
          id: `w${index}`,
        })),
      ),
      supportedCountries: SUPPORTED_COUNTRIES,
    }),
  );
}

export async function clearPlaces(pool: Pool): Promise<void> {
  await pool.query(
    'DELETE FROM place_records; DELETE FROM state_records; DELETE FROM places; DELETE FROM place_terms',
  );
}

/** Returns each result as `name (description)`. */
export async function searchLabels(
  pool: Pool,
  text: string,
  geohash?: string,
): Promise<string[]> {
  const places = await searchPlaces(pool, text, geohash);
  return places.map(({name, description}) => `${name} (${description})`);
}
