import type {OsmTags} from '../../../src/imports/osm/osmFeature.js';
import {createCircle, parsePath, type Point, smoothPath} from '../geometry.js';
import {fromHoddle, fromVictoria, type Shape} from './frames.js';
import {offsetRiverPath, RIVER_HALF_WIDTH_METERS} from './river.js';

const NORTH_BANK = RIVER_HALF_WIDTH_METERS;
const SOUTH_BANK = -RIVER_HALF_WIDTH_METERS;

function createAreas(
  tags: OsmTags,
  outlinesByName: Record<string, Point[]>,
): Shape[] {
  return Object.entries(outlinesByName).map(([name, points]) => ({
    tags: {...tags, name},
    points,
  }));
}

const PARKS = createAreas(
  {leisure: 'park'},
  {
    'Flagstaff Gardens': parsePath(
      '-924,924 -693,924 -693,1239 -924,1239',
      fromHoddle,
    ),
    'Carlton Gardens': parsePath('-260,0 190,0 190,720 -260,720', fromVictoria),
    'Argyle Square': parsePath(
      '-650,370 -520,370 -520,550 -650,550',
      fromVictoria,
    ),
    'Lincoln Square': parsePath(
      '-911,390 -781,390 -781,530 -911,530',
      fromVictoria,
    ),
    'Parliament Gardens': parsePath('85,-164 190,-164 190,-365', fromVictoria),
    'Treasury Gardens': parsePath(
      '426,-819 680,-819 680,-614 320,-614',
      fromVictoria,
    ),
    'Fitzroy Gardens': parsePath(
      '680,-819 1130,-819 1130,-164 680,-164',
      fromVictoria,
    ),
    'Yarra Park': parsePath(
      '940,-819 1770,-819 1770,-1510 1280,-1400 940,-1180',
      fromVictoria,
    ),
    'Citizens Park': parsePath(
      '2530,-630 2720,-630 2720,-420 2530,-420',
      fromVictoria,
    ),
    'Library Lawn': parsePath('0,809 60,809 60,924 0,924', fromHoddle),
    'Batman Park': [
      ...offsetRiverPath(NORTH_BANK, -1040, -800),
      ...parsePath('-924,-70 -1155,-80', fromHoddle),
    ],
    'Birrarung Marr': [
      ...offsetRiverPath(NORTH_BANK, 280, 790),
      ...parsePath('775,-315 530,-75 490,-5 255,-35'),
    ],
    'Olympic Park': [
      ...offsetRiverPath(NORTH_BANK, 960, 1810),
      fromVictoria(1770, -1680),
      [990, -645],
    ],
    'Alexandra Gardens': [
      ...offsetRiverPath(SOUTH_BANK, 90, 830),
      ...parsePath('785,-695 420,-596 235,-670'),
    ],
    'Kings Domain': [
      ...offsetRiverPath(SOUTH_BANK, 800, 1060),
      ...parsePath('850,-1300 900,-1768 425,-1700 255,-725 235,-670 420,-596'),
    ],
    'Royal Botanic Gardens': [
      ...offsetRiverPath(SOUTH_BANK, 1010, 1530),
      ...parsePath('1420,-1843 900,-1768 850,-1300'),
    ],
    'Albert Park Reserve': parsePath(
      '-1363,-1950 -739,-1950 -430,-1835 -380,-2550 -1363,-2550',
      fromHoddle,
    ),
    'St Vincent Gardens': parsePath(
      '-1779,-1783 -1571,-1783 -1571,-1616 -1779,-1616',
      fromHoddle,
    ),
  },
);

const WATER = createAreas(
  {natural: 'water'},
  {
    'Victoria Harbour': parsePath(
      '-1870,380 -1870,860 -2600,1000 -2600,700',
      fromHoddle,
    ),
    'Ornamental Lake': smoothPath(
      parsePath(
        '1150,-1200 1300,-1230 1420,-1330 1330,-1440 1220,-1330 1080,-1330 1050,-1180 1150,-1200',
      ),
    ),
    'Albert Park Lake': smoothPath(
      parsePath(
        '-900,-2070 -600,-2030 -480,-2300 -600,-2520 -1000,-2480 -1200,-2110 -900,-2070',
        fromHoddle,
      ),
    ),
  },
);

const LANDMARKS = createAreas(
  {building: 'yes', tourism: 'attraction'},
  {
    'State Library Victoria': parsePath(
      '65,820 212,820 212,905 65,905',
      fromHoddle,
    ),
    'Melbourne Town Hall': parsePath('18,250 95,250 95,336 18,336', fromHoddle),
    'St Paul’s Cathedral': parsePath(
      '25,20 60,20 60,60 78,60 78,82 60,82 60,105 25,105',
      fromHoddle,
    ),
    'Queen Victoria Market': parsePath(
      '-675,1290 -480,1290 -480,1500 -675,1590',
      fromHoddle,
    ),
    'Federation Square': parsePath(
      '70,-20 215,-20 215,-140 120,-135 135,-75 70,-60',
      fromHoddle,
    ),
    'Hamer Hall': createCircle(fromHoddle(-58, -355), 34),
    'Arts Centre Melbourne': createCircle(fromHoddle(-65, -505), 45),
    'National Gallery of Victoria': parsePath(
      '-125,-575 -28,-575 -30,-735 -125,-710',
      fromHoddle,
    ),
    'Royal Exhibition Building': parsePath(
      '-130,285 60,285 60,350 -130,350',
      fromVictoria,
    ),
    'Melbourne Museum': parsePath(
      '-190,410 120,410 120,530 -190,530',
      fromVictoria,
    ),
    'Sidney Myer Music Bowl': createCircle([640, -740], 45),
    'Shrine of Remembrance': parsePath(
      '505,-1480 560,-1462 542,-1407 487,-1425',
    ),
    'Melbourne Cricket Ground': createCircle([1410, -270], 135),
    'Rod Laver Arena': createCircle([1010, -450], 70),
  },
);

export const AREAS: Shape[] = [
  ...PARKS,
  ...WATER,
  ...LANDMARKS,
  {
    tags: {natural: 'water', water: 'river'},
    points: [
      ...offsetRiverPath(NORTH_BANK),
      ...offsetRiverPath(SOUTH_BANK).reverse(),
    ],
  },
  {
    tags: {building: 'train_station'},
    points: parsePath(
      '-300,-18 -18,-18 -18,-130 -45,-130 -45,-42 -300,-42',
      fromHoddle,
    ),
  },
];
