import type {OsmFeature, OsmTags} from '../../src/imports/osm/osmFeature.js';
import {TOILET_MAP_COLUMNS} from '../../src/imports/restrooms/toiletMap.js';
import {MELBOURNE, moveNorth} from '../support/restroomFixtures.js';

const FACILITY_SPACING_METERS = 100;

export type CsvRow = Record<string, string>;

/** Quotes every field, and takes the header from the first row's keys. */
export function formatCsv(rows: CsvRow[], delimiter = ','): string {
  return [Object.keys(rows[0] ?? {}), ...rows.map(row => Object.values(row))]
    .map(values => `${values.map(value => `"${value}"`).join(delimiter)}\n`)
    .join('');
}

export function getLatitude(metersNorth: number): number {
  return moveNorth(MELBOURNE, metersNorth).lat;
}

/** Facility 0 is at MELBOURNE, and each later one is 100 m further north. */
export function createToiletMapRow(id: number, overrides: CsvRow = {}): CsvRow {
  return {
    ...Object.fromEntries(TOILET_MAP_COLUMNS.map(column => [column, 'False'])),
    FacilityID: String(id),
    Name: `Facility ${id}`,
    State: 'VIC',
    Latitude: String(getLatitude(id * FACILITY_SPACING_METERS)),
    Longitude: String(MELBOURNE.lng),
    AddressNote: '',
    AccessNote: '',
    OpeningHours: 'Opening hours unknown',
    OpeningHoursNote: '',
    ...overrides,
  };
}

export function createToiletMapRows(ids: number[]): CsvRow[] {
  return ids.map(id => createToiletMapRow(id));
}

export function createOsmToilet(
  id: string,
  metersNorth = 0,
  tags: OsmTags = {},
): OsmFeature {
  return {
    type: 'Feature',
    id,
    geometry: {
      type: 'Point',
      coordinates: [MELBOURNE.lng, getLatitude(metersNorth)],
    },
    properties: {amenity: 'toilets', name: id, ...tags},
  };
}
