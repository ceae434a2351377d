import type {Layer} from '../../tiles/layers.js';
import type {OsmTags} from '../osm/osmFeature.js';

/** `values` is a comma-separated list; `*` matches every value but `no`. The first matching rule applies. */
type Rule = [layer: Layer, key: string, values: string];

const POINT_RULES: Rule[] = [
  ['cityName', 'place', 'city'],
  ['townName', 'place', 'town,borough'],
  ['suburbName', 'place', 'suburb,village,quarter'],
  ['neighbourhoodName', 'place', 'neighbourhood,hamlet'],
  ['stationName', 'railway', 'station'],
];

const LINE_RULES: Rule[] = [
  ['motorway', 'highway', 'motorway,trunk'],
  ['primary', 'highway', 'primary'],
  ['secondary', 'highway', 'secondary'],
  ['tertiary', 'highway', 'tertiary'],
  [
    'link',
    'highway',
    'motorway_link,trunk_link,primary_link,secondary_link,tertiary_link',
  ],
  ['street', 'highway', 'residential,unclassified,living_street,busway,road'],
  ['pedestrian', 'highway', 'pedestrian'],
  ['service', 'highway', 'service'],
  ['path', 'highway', 'footway,path,cycleway,steps,track,bridleway'],
  ['rail', 'railway', 'rail,light_rail,subway,narrow_gauge,monorail'],
  ['river', 'waterway', 'river,canal'],
  ['stream', 'waterway', 'stream'],
  ['pier', 'man_made', 'pier,breakwater'],
  ['runway', 'aeroway', 'runway'],
];

const AREA_RULES: Rule[] = [
  ['building', 'building', '*'],
  ['water', 'natural', 'water'],
  ['water', 'waterway', 'riverbank,dock'],
  ['water', 'landuse', 'reservoir'],
  ['pierArea', 'man_made', 'pier,breakwater'],
  [
    'park',
    'leisure',
    'park,garden,golf_course,nature_reserve,recreation_ground,pitch',
  ],
  ['park', 'landuse', 'grass,forest,recreation_ground,village_green,cemetery'],
  ['park', 'natural', 'wood'],
  ['plaza', 'highway', 'pedestrian'],
];

function createFilters(objectTypes: string, rules: Rule[]): string[] {
  return rules.map(([, key, values]) =>
    values === '*'
      ? `${objectTypes}/${key}`
      : `${objectTypes}/${key}=${values}`,
  );
}

/** The `osmium tags-filter` expressions that select the basemap's features. */
export const BASEMAP_FILTERS = [
  ...createFilters('n', POINT_RULES),
  ...createFilters('w', LINE_RULES),
  ...createFilters('a', AREA_RULES),
  'a/railway=station',
  'w/natural=coastline',
];

function findLayer(rules: Rule[], tags: OsmTags): Layer | undefined {
  const rule = rules.find(([, key, values]) => {
    const value = tags[key] ?? 'no';
    return (
      value !== 'no' && (values === '*' || values.split(',').includes(value))
    );
  });
  return rule?.[0];
}

function isBelowGround(tags: OsmTags): boolean {
  const tunnel = tags.tunnel ?? 'no';
  return (
    (tunnel !== 'no' && tunnel !== 'building_passage') ||
    tags.location === 'underground'
  );
}

export function getPointLayer(tags: OsmTags): Layer | undefined {
  return tags.name ? findLayer(POINT_RULES, tags) : undefined;
}

export function getLineLayer(tags: OsmTags): Layer | undefined {
  if (tags.natural === 'coastline') {
    return 'coastline';
  }
  if (isBelowGround(tags) || tags.area === 'yes' || tags.indoor === 'yes') {
    return undefined;
  }
  const layer = findLayer(LINE_RULES, tags);
  if (
    layer === 'path' &&
    (tags.footway === 'sidewalk' || tags.footway === 'crossing')
  ) {
    return 'sidewalk';
  }
  return layer === 'rail' && tags.service ? 'railSiding' : layer;
}

export function getAreaLayer(
  tags: OsmTags,
  isRelation: boolean,
): Layer | undefined {
  const layer = isBelowGround(tags) ? undefined : findLayer(AREA_RULES, tags);
  // Without area=yes, a closed pedestrian way is a loop around something else.
  const isLoop = layer === 'plaza' && !isRelation && tags.area !== 'yes';
  return isLoop ? undefined : layer;
}
