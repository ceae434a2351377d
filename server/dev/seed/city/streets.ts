import type {OsmTags} from '../../../src/imports/osm/osmFeature.js';
import {parsePath, type Point, smoothPath} from '../geometry.js';
import {DISTRICT_STREETS} from './districtStreets.js';
import {fromHoddle, fromVictoria, type Shape} from './frames.js';

/** Streets that follow no district's grid. */
const OTHER_STREETS: Array<[name: string, points: Point[]]> = [
  ['Victoria Street', parsePath('-2343,0 190,0', fromVictoria)],
  ['Victoria Parade', parsePath('190,0 3100,0', fromVictoria)],
  ['Wellington Parade', [fromHoddle(693, 0), fromVictoria(1770, -819)]],
  ['Albert Street', parsePath('85,-164 1770,-164', fromVictoria)],
  ['Nicholson Street', parsePath('190,-365 190,0', fromVictoria)],
  ['Lansdowne Street', parsePath('680,-819 680,0', fromVictoria)],
  ['Macarthur Street', parsePath('320,-614 450,-400 450,0', fromVictoria)],
  ['Treasury Place', parsePath('320,-614 680,-614', fromVictoria)],
  ['Cathedral Place', parsePath('435,-340 680,-340', fromVictoria)],
  ['Punt Road', parsePath('1770,-819 1770,-2080', fromVictoria)],
  ['Hoddle Bridge', parsePath('1770,-2080 1770,-2290', fromVictoria)],
  ['Punt Road', parsePath('1770,-2290 1770,-3355', fromVictoria)],
  ['Elizabeth Street', [fromVictoria(-1041, 0), fromVictoria(-1301, 520)]],
  ['Flemington Road', parsePath('-1301,520 -2213,1150', fromVictoria)],
  ['A’Beckett Street', parsePath('-693,1040 0,1040', fromHoddle)],
  ['Franklin Street', parsePath('-693,1155 231,1155', fromHoddle)],
  ['Therry Street', parsePath('-462,1270 0,1270', fromHoddle)],
  ['Mackenzie Street', parsePath('231,1020 462,1020', fromHoddle)],
  ['Dudley Street', parsePath('-924,1239 -693,1239', fromHoddle)],
  ['Stanley Street', parsePath('-924,1449 -693,1449', fromHoddle)],
  ['Flinders Street', parsePath('-1386,0 -1155,0', fromHoddle)],
  ['Collins Street', parsePath('-1386,231 -1155,231', fromHoddle)],
  ['La Trobe Street', parsePath('-1386,924 -1155,924', fromHoddle)],
  ['Market Street', parsePath('-577,-70 -577,231', fromHoddle)],
  ['Queens Bridge', parsePath('-577,-70 -577,-215', fromHoddle)],
  [
    'Queens Bridge Street',
    parsePath('-577,-215 -600,-280 -947,-780', fromHoddle),
  ],
  ['Spencer Street', parsePath('-1155,0 -1155,-135', fromHoddle)],
  ['Spencer Street Bridge', parsePath('-1155,-135 -1155,-280', fromHoddle)],
  ['Clarendon Street', parsePath('-1155,-280 -1155,-340', fromHoddle)],
  ['King Street', parsePath('-924,0 -924,-95', fromHoddle)],
  ['Kings Bridge', parsePath('-924,-95 -924,-240', fromHoddle)],
  [
    'Kings Way',
    parsePath(
      '-924,-240 -924,-560 -680,-1100 -400,-1930 -380,-2500',
      fromHoddle,
    ),
  ],
  ['Swanston Street', parsePath('0,0 0,-140', fromHoddle)],
  ['Princes Bridge', parsePath('0,-140 0,-300', fromHoddle)],
  ['St Kilda Road', [fromHoddle(0, -300), [255, -725]]],
  ['St Kilda Road', parsePath('255,-725 425,-1700')],
  ['Commercial Road', [fromHoddle(-380, -2500), [760, -2450]]],
  [
    'City Road',
    parsePath('145,-400 -100,-490 -295,-595 -600,-890 -840,-1100 -1480,-1640'),
  ],
  ['Southbank Boulevard', parsePath('-478,-470 -250,-470 -20,-730 255,-725')],
  ['Southgate Avenue', parsePath('-231,-235 -231,-425', fromHoddle)],
  ['Riverside Quay', parsePath('-590,-260 -400,-290 -231,-310', fromHoddle)],
  ['Power Street', parsePath('-500,-600 -300,-700 -155,-882')],
  ['Kavanagh Street', parsePath('-20,-690 -250,-800 -428,-986')],
  ['Fawkner Street', parsePath('-10,-456 70,-722')],
  ['Whiteman Street', parsePath('-1155,-340 -645,-340', fromHoddle)],
  ['Haig Street', parsePath('-1155,-487 -742,-487', fromHoddle)],
  [
    'Alexandra Avenue',
    parsePath(
      '145,-400 420,-370 640,-490 840,-780 1140,-1090 1510,-1225 1770,-1420',
    ),
  ],
  ['Linlithgow Avenue', parsePath('235,-670 420,-560 640,-640 785,-695')],
  [
    'Birdwood Avenue',
    parsePath('420,-596 450,-950 720,-1350 900,-1620 1150,-1805'),
  ],
  ['Domain Road', parsePath('425,-1700 1712,-1885')],
  ['Anderson Street', parsePath('1510,-1235 1420,-1843')],
  [
    'Batman Avenue',
    [fromHoddle(462, 0), ...parsePath('520,-80 780,-310 990,-645')],
  ],
  ['Swan Street Bridge', parsePath('842,-770 990,-645')],
  ['Olympic Boulevard', [[990, -645], fromVictoria(1770, -1680)]],
  ['Jolimont Road', parsePath('940,-819 940,-1160', fromVictoria)],
];

const PRIMARY_PATTERN =
  /^(Flinders Street|Victoria (Street|Parade)|King|St Kilda|Princes|City|Alexandra|Hoddle|Punt|Wellington Parade|Flemington|Wurundjeri|Bridge)/;
const SECONDARY_PATTERN =
  /^(Spencer|William|Queens? |Elizabeth|Swan|Russell|Exhibition|Spring|Collins|Bourke|Lonsdale|La Trobe|Clarendon|Nicholson|Olympic|Albert Road)/;
const TERTIARY_PATTERN =
  /^(Lygon|Rathdowne|Grattan|Queensberry|Brunswick|Smith|Gertrude|Johnston|Albert|Lansdowne|Macarthur|Church|Park|Ferrars|Sturt|Southbank|Power|Domain|Batman Avenue|Dudley|Franklin|Market|Normanby|Harbour)/;

/** Each is drawn from west to east, so `-1` is westbound. */
const ONE_WAY_DIRECTIONS: Record<string, 'yes' | '-1'> = {
  'Flinders Lane': '-1',
  'Little Collins Street': '-1',
  'Little Bourke Street': '-1',
  'Little Lonsdale Street': 'yes',
};

function getHighwayClass(name: string): string {
  if (PRIMARY_PATTERN.test(name)) {
    return 'primary';
  }
  if (SECONDARY_PATTERN.test(name)) {
    return 'secondary';
  }
  return TERTIARY_PATTERN.test(name) ? 'tertiary' : 'residential';
}

function getStreetTags(name: string): OsmTags {
  const oneway = ONE_WAY_DIRECTIONS[name];
  return {
    highway: getHighwayClass(name),
    name,
    ...(oneway && {oneway}),
    ...(name.endsWith(' Bridge') && {bridge: 'yes'}),
  };
}

export const STREETS: Shape[] = [...DISTRICT_STREETS, ...OTHER_STREETS].map(
  ([name, points]) => ({tags: getStreetTags(name), points: smoothPath(points)}),
);
