import type {OsmTags} from '../../../src/imports/osm/osmFeature.js';
import type {Point} from '../geometry.js';
import {hoddle, victoria} from './frames.js';

function createNodes(tags: OsmTags, pointsByName: Record<string, Point>) {
  return Object.entries(pointsByName).map(([name, point]) => ({
    tags: {...tags, name},
    point,
  }));
}

export const PLACE_NODES = [
  ...createNodes({place: 'city'}, {Melbourne: hoddle(-200, 480)}),
  ...createNodes(
    {place: 'suburb'},
    {
      'Albert Park': hoddle(-1700, -2200),
      Carlton: victoria(-520, 800),
      Collingwood: victoria(1400, 600),
      Docklands: hoddle(-1700, 520),
      'East Melbourne': victoria(1350, -400),
      Fitzroy: victoria(600, 700),
      'North Melbourne': victoria(-2000, 350),
      Richmond: victoria(2600, -900),
      'South Melbourne': hoddle(-1300, -1400),
      Southbank: hoddle(-480, -650),
      'West Melbourne': hoddle(-1155, 1400),
    },
  ),
  ...createNodes(
    {railway: 'station'},
    {
      Flagstaff: hoddle(-720, 900),
      'Flinders Street': hoddle(-130, -72),
      'Melbourne Central': hoddle(-110, 900),
      Parliament: hoddle(715, 480),
      Richmond: [2010, -715],
      'Southern Cross': hoddle(-1260, 350),
    },
  ),
];
