import type {PoolClient} from 'pg';

import type {PlaceType} from '../../src/apiTypes.js';
import {
  type PlaceRecord,
  saveStagedPlaces,
  stagePlaces,
} from '../../src/imports/places/placeRecords.js';
import {rebuildSearchIndex} from '../../src/imports/places/searchIndex.js';
import {
  saveStates,
  type StateRecord,
} from '../../src/imports/places/stateRecords.js';

function createState(
  countryCode: string,
  stateCode: string,
  name: string,
): StateRecord {
  return {source: 'geonamesPostal', countryCode, stateCode, name};
}

const VICTORIA = createState('AU', 'VIC', 'Victoria');
const NEW_SOUTH_WALES = createState('AU', 'NSW', 'New South Wales');
const BRITISH_COLUMBIA = createState('CA', 'BC', 'British Columbia');
const QUEBEC = createState('CA', 'QC', 'Quebec');
const VIRGINIA = createState('US', 'VA', 'Virginia');
const CALIFORNIA = createState('US', 'CA', 'California');

type SeedTown = [
  name: string,
  placeType: PlaceType,
  state: StateRecord,
  population: number,
  lat: number,
  lng: number,
  postalCode?: string,
];

const TOWNS: SeedTown[] = [
  ['Melbourne', 'city', VICTORIA, 5e6, -37.814, 144.963, '3000'],
  ['Southbank', 'suburb', VICTORIA, 2e4, -37.824, 144.964, '3006'],
  ['Carlton', 'suburb', VICTORIA, 2e4, -37.8, 144.967, '3053'],
  ['Fitzroy', 'suburb', VICTORIA, 1e4, -37.802, 144.979, '3065'],
  ['Richmond', 'suburb', VICTORIA, 3e4, -37.819, 144.999, '3121'],
  ['St Kilda', 'suburb', VICTORIA, 2e4, -37.865, 144.98, '3182'],
  ['Sydney', 'city', NEW_SOUTH_WALES, 5e6, -33.87, 151.21, '2000'],
  ['Richmond', 'town', NEW_SOUTH_WALES, 5e3, -33.6, 150.75, '2753'],
  ['Richmond', 'city', BRITISH_COLUMBIA, 2e5, 49.17, -123.14],
  ['Montréal', 'city', QUEBEC, 2e6, 45.5, -73.57],
  ['Richmond', 'city', VIRGINIA, 2e5, 37.54, -77.44],
  ['San Francisco', 'city', CALIFORNIA, 8e5, 37.77, -122.42],
];

function toPlaceRecord([
  name,
  placeType,
  state,
  population,
  lat,
  lng,
  postalCode,
]: SeedTown): PlaceRecord {
  return {
    source: 'geonamesCity',
    areaKey: 'seed',
    sourceId: `${name} ${state.stateCode}`,
    name,
    alternativeNames: [],
    placeType,
    countryCode: state.countryCode,
    stateCode: state.stateCode,
    postalCode,
    importance: Math.log10(population),
    geometry: {type: 'Point', coordinates: [lng, lat]},
  };
}

/** Adds what GeoNames gives real data: states, postal codes and distant towns. */
export async function loadSeedTowns(client: PoolClient): Promise<void> {
  await stagePlaces(client, TOWNS.map(toPlaceRecord));
  await saveStagedPlaces(client);
  await saveStates(client, [...new Set(TOWNS.map(([, , state]) => state))]);
  await rebuildSearchIndex(client);
}
