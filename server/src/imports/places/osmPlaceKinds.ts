import type {PlaceType} from '../../apiTypes.js';
import type {OsmTags} from '../osm/osmFeature.js';

type OsmPlaceKind = {
  key: string;
  values: string[];
  placeType: PlaceType;
  importance: number;
};

function defineKind(
  filter: `${string}=${string}`,
  placeType: PlaceType,
  importance: number,
): OsmPlaceKind {
  const [key = '', ...values] = filter.split(/[=,]/);
  return {key, values, placeType, importance};
}

/** The first matching kind applies. `importance` is comparable with log10 of a town's population. */
export const OSM_PLACE_KINDS = [
  defineKind('place=city', 'city', 5),
  defineKind('place=town', 'town', 4),
  defineKind('place=village,hamlet', 'town', 2.7),
  defineKind('place=borough,suburb', 'suburb', 4),
  defineKind('place=quarter,neighbourhood', 'suburb', 3.6),
  defineKind('railway=station,halt', 'station', 3.5),
  defineKind('amenity=bus_station,ferry_terminal', 'station', 2.8),
  defineKind('aeroway=aerodrome', 'landmark', 3.5),
  defineKind('boundary=national_park', 'park', 3.5),
  defineKind('leisure=park,nature_reserve', 'park', 2.4),
  defineKind('leisure=garden', 'park', 2.2),
  defineKind('highway=trunk,primary,secondary', 'street', 2.8),
  defineKind('highway=tertiary,pedestrian', 'street', 2.5),
  defineKind('highway=residential,unclassified,living_street', 'street', 2.1),
  defineKind('highway=motorway,service', 'street', 1.8),
  defineKind('leisure=stadium', 'landmark', 3),
  defineKind('shop=mall', 'landmark', 2.8),
  defineKind('place=square', 'landmark', 2.6),
  defineKind('natural=beach', 'landmark', 2.6),
  defineKind('tourism=zoo,aquarium,theme_park', 'landmark', 3),
  defineKind('tourism=attraction,museum,gallery', 'landmark', 2.4),
  defineKind('amenity=hospital,university,marketplace', 'landmark', 2.8),
  defineKind('amenity=library,townhall,theatre,arts_centre', 'landmark', 2.3),
  defineKind('amenity=conference_centre,exhibition_centre', 'landmark', 2.3),
  defineKind('amenity=college,place_of_worship', 'landmark', 1.8),
  defineKind('historic=monument', 'landmark', 2),
];

export function findOsmPlaceKind(tags: OsmTags): OsmPlaceKind | undefined {
  return OSM_PLACE_KINDS.find(({key, values}) =>
    values.includes(tags[key] ?? ''),
  );
}
