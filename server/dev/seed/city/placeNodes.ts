import type {OsmTags} from '../../../src/imports/osm/osmFeature.js';
import type {Point} from '../geometry.js';
import {fromHoddle, fromVictoria} from './frames.js';

function createNodes(tags: OsmTags, pointsByName: Record<string, Point>) {
  return Object.entries(pointsByName).map(([name, point]) => ({
    tags: {...tags, name},
    point,
  }));
}

export const PLACE_NODES = [
  ...createNodes({place: 'city'}, {Melbourne: fromHoddle(-200, 480)}),
  ...createNodes(
    {place: 'suburb'},
    {
      'Albert Park': fromHoddle(-1700, -2200),
      Carlton: fromVictoria(-520, 800),
      Collingwood: fromVictoria(1400, 600),
      Docklands: fromHoddle(-1700, 520),
      'East Melbourne': fromVictoria(1350, -400),
      Fitzroy: fromVictoria(600, 700),
      'North Melbourne': fromVictoria(-2000, 350),
      Richmond: fromVictoria(2600, -900),
      'South Melbourne': fromHoddle(-1300, -1400),
      Southbank: fromHoddle(-480, -650),
      'West Melbourne': fromHoddle(-1155, 1400),
    },
  ),
  ...createNodes(
    {railway: 'station'},
    {
      Flagstaff: fromHoddle(-720, 900),
      'Flinders Street': fromHoddle(-130, -72),
      'Melbourne Central': fromHoddle(-110, 900),
      Parliament: fromHoddle(715, 480),
      Richmond: [2010, -715],
      'Southern Cross': fromHoddle(-1260, 350),
    },
  ),
];
