import {parsePath, type Point, smoothPath} from '../geometry.js';
import {fromHoddle, fromVictoria, type Shape} from './frames.js';
import {offsetRiverPath, RIVER_HALF_WIDTH_METERS} from './river.js';

const RIVERBANK_OFFSET_METERS = RIVER_HALF_WIDTH_METERS + 9;

const PARK_PATHS: Point[][] = [
  // Flagstaff Gardens
  parsePath('-924,924 -780,1050 -693,1239', fromHoddle),
  parsePath('-693,924 -840,1080 -924,1239', fromHoddle),
  // Carlton Gardens
  parsePath('-260,0 -35,260', fromVictoria),
  parsePath('190,0 -35,260', fromVictoria),
  parsePath('-260,260 190,260', fromVictoria),
  // Treasury Gardens and Fitzroy Gardens
  parsePath('426,-819 520,-700 680,-614', fromVictoria),
  parsePath('680,-819 960,-540 1130,-164', fromVictoria),
  parsePath('680,-164 850,-520 1130,-819', fromVictoria),
  parsePath('680,-491 900,-400 1130,-491', fromVictoria),
  // Yarra Park
  parsePath('1130,-819 1250,-1020 1500,-1100 1770,-1400', fromVictoria),
  parsePath('940,-1160 1300,-1000 1770,-900', fromVictoria),
  // Birrarung Marr
  parsePath('250,-150 380,-70 520,-60'),
  // Alexandra Gardens
  parsePath('103,-282 250,-330 420,-290 520,-335'),
  // Kings Domain and the Royal Botanic Gardens
  parsePath('305,-1010 520,-900 700,-900 880,-818'),
  parsePath('375,-1410 600,-1330 900,-1250 1000,-1100 1060,-1000'),
  parsePath('790,-1450 1000,-1400 1200,-1600 1465,-1540'),
];

export const FOOTWAYS: Shape[] = [
  ...PARK_PATHS.map(points => ({
    tags: {highway: 'footway'},
    points: smoothPath(points),
  })),
  {
    tags: {highway: 'pedestrian', name: 'Flinders Walk'},
    points: offsetRiverPath(RIVERBANK_OFFSET_METERS, -1750, 1750),
  },
  {
    tags: {highway: 'pedestrian', name: 'Southbank Promenade'},
    points: offsetRiverPath(-RIVERBANK_OFFSET_METERS, -1750, 1750),
  },
  {
    tags: {highway: 'pedestrian', name: 'Princes Walk'},
    points: smoothPath(parsePath('0,-140 90,-160 190,-235', fromHoddle)),
  },
  {
    tags: {highway: 'pedestrian', name: 'Russell Street'},
    points: parsePath('231,0 231,-250', fromHoddle),
  },
  {
    tags: {highway: 'footway', name: 'Elizabeth Street Subway'},
    points: parsePath('-231,0 -231,-135', fromHoddle),
  },
  {
    tags: {highway: 'pedestrian', name: 'Evan Walker Bridge', bridge: 'yes'},
    points: parsePath('-231,-135 -231,-233', fromHoddle),
  },
  // The shortcut from Princes Bridge down to the promenade. The step-free way is by Southgate Avenue.
  {
    tags: {highway: 'steps', name: 'Princes Bridge Steps', wheelchair: 'no'},
    points: parsePath('0,-300 -45,-260', fromHoddle),
  },
];
