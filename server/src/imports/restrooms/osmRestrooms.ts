import type {ImportSource} from '../../sources/sourceQueries.js';
import {getInteriorPoint} from '../getInteriorPoint.js';
import type {ImportCounts} from '../importCounts.js';
import type {OsmFeature, OsmLoaderInput} from '../osm/osmFeature.js';
import {loadSourceRows} from '../records/loadSourceRows.js';
import type {SourceRow} from '../records/sourceRow.js';
import {isMarkedClosed} from './osmClosures.js';
import {
  getExclusionReason,
  hasRestroom,
  mapRestroomTags,
} from './osmRestroomTags.js';

export const OSM_RESTROOM_FILTERS = [
  'nwr/amenity=toilets',
  'nwr/toilets=yes',
  'nwr/toilets:wheelchair=yes',
];

const OSM_SOURCE: ImportSource = {
  id: 'osm',
  tier: 'openStreetMap',
  name: 'OpenStreetMap',
  attribution:
    '© OpenStreetMap contributors. Available under the Open Database License (ODbL).',
  url: 'https://www.openstreetmap.org/copyright',
};

async function* readSourceRows(
  features: AsyncIterable<OsmFeature>,
  area: string,
): AsyncGenerator<SourceRow> {
  for await (const {id, geometry, properties: tags} of features) {
    // A closed way arrives as both a line and an area, and only the area has an interior point.
    const point = hasRestroom(tags) ? getInteriorPoint(geometry) : undefined;
    if (point === undefined) {
      continue;
    }
    const identity = {externalId: id, location: id, area};
    const reason = getExclusionReason(tags);
    if (reason !== undefined) {
      yield {status: 'excluded', reason, ...identity};
      continue;
    }
    const status = isMarkedClosed(tags) ? 'closed' : 'active';
    yield {status, point, fields: mapRestroomTags(tags), ...identity};
  }
}

export function loadOsmRestrooms(input: OsmLoaderInput): Promise<ImportCounts> {
  const {region, features, ...options} = input;
  const area = String(region.id);
  return loadSourceRows({
    ...options,
    source: OSM_SOURCE,
    area: {key: area, name: region.name},
    rowStreams: [readSourceRows(features, area)],
    // osmium refuses an extract that is cut inside a block or an XML document.
    tracksLastRows: false,
  });
}
