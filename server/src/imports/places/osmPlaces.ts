import {coordAll} from '@turf/meta';

import {getCountryCode} from '../../geography/position.js';
import {hasStationWord} from '../../geography/stationNames.js';
import type {OsmFeature, OsmLoaderInput, OsmTags} from '../osm/osmFeature.js';
import {findOsmPlaceKind, OSM_PLACE_KINDS} from './osmPlaceKinds.js';
import {
  MAX_PLACE_NAME_LENGTH,
  type PlaceRecord,
  saveStagedPlaces,
  stagePlaces,
} from './placeRecords.js';
import {rebuildSearchIndex} from './searchIndex.js';

export const OSM_PLACE_FILTERS = OSM_PLACE_KINDS.map(
  ({key, values}) => `nwr/${key}=${values.join(',')}`,
);

/** About 500 m: parks, railways and roundabouts interrupt a street. */
const MAX_STREET_GAP_DEGREES = 0.005;
const WIKIDATA_IMPORTANCE_BONUS = 0.4;

// A street is many ways. Its importance is that of its best way, plus 0.3 for each tenfold length above 1 km.
const MERGE_STREET_WAYS_SQL = `
  WITH ways AS (
    DELETE FROM staged_places WHERE place_type = 'street' RETURNING *
  ), clustered AS (
    SELECT *, ST_ClusterDBSCAN(shape, $1, 1) OVER (PARTITION BY search_names[1]) AS cluster_id FROM ways
  )
  INSERT INTO staged_places (source, area_key, source_id, name, search_names, place_type, country_code, importance, shape)
  SELECT source, area_key, min(source_id), mode() WITHIN GROUP (ORDER BY name), max(search_names), place_type,
    min(country_code), max(importance) + 0.3 * log(greatest(sum(ST_Length(shape::geography, false)), 100) / 1000),
    ST_Collect(shape ORDER BY source_id)
  FROM clustered
  GROUP BY source, area_key, place_type, search_names[1], cluster_id`;

function getDisplayName(name: string, tags: OsmTags): string {
  const isRailwayStation = ['station', 'halt'].includes(tags.railway ?? '');
  return isRailwayStation && !hasStationWord(name) ? `${name} Station` : name;
}

function getFeatureCountryCode(feature: OsmFeature): string | null {
  const [lng, lat] = coordAll(feature)[0] ?? [];
  return lng === undefined || lat === undefined
    ? null
    : getCountryCode({lat, lng});
}

async function* readPlaceRecords({
  features,
  region,
  supportedCountries,
}: OsmLoaderInput): AsyncGenerator<PlaceRecord> {
  for await (const feature of features) {
    const tags = feature.properties;
    const name = tags.name?.trim();
    const kind = name ? findOsmPlaceKind(tags) : undefined;
    if (!name || !kind || name.length > MAX_PLACE_NAME_LENGTH) {
      continue;
    }
    const countryCode = getFeatureCountryCode(feature);
    if (!countryCode || !supportedCountries.includes(countryCode)) {
      continue;
    }
    yield {
      source: 'osm',
      areaKey: String(region.id),
      sourceId: feature.id,
      name: getDisplayName(name, tags),
      alternativeNames: [name, tags.short_name, tags.alt_name].flatMap(
        names => names?.split(';') ?? [],
      ),
      placeType: kind.placeType,
      countryCode,
      importance:
        kind.importance + (tags.wikidata ? WIKIDATA_IMPORTANCE_BONUS : 0),
      geometry: feature.geometry,
    };
  }
}

/** Replaces the region's searchable places, and returns their count. */
export async function loadOsmPlaces(input: OsmLoaderInput): Promise<number> {
  const {client} = input;
  const areaKey = String(input.region.id);
  await stagePlaces(client, readPlaceRecords(input));
  await client.query(MERGE_STREET_WAYS_SQL, [MAX_STREET_GAP_DEGREES]);
  const savedCounts = await saveStagedPlaces(client, areaKey);
  await rebuildSearchIndex(client, areaKey);
  return savedCounts
    .filter(({outcome}) => outcome !== 'hidden' && outcome !== 'merged')
    .reduce((total, {rowCount}) => total + rowCount, 0);
}
