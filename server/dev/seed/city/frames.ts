import type {OsmTags} from '../../../src/imports/osm/osmFeature.js';
import {createFrame, type Point} from '../geometry.js';

/** A line, or the unclosed outline of an area. */
export type Shape = {tags: OsmTags; points: Point[]};

/** Converts from the Hoddle grid, in which x runs along Flinders Street and y along Swanston Street. A block is 231 m. */
export const fromHoddle = createFrame([0, 0], 20);

/** Converts from the grid of the northern and eastern suburbs, in which x runs along Victoria Street from Spring Street. */
export const fromVictoria = createFrame(fromHoddle(693, 924), -7.5);
