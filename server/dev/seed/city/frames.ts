import type {OsmTags} from '../../../src/imports/osm/osmFeature.js';
import {createFrame, type Point} from '../geometry.js';

/** A line, or the unclosed outline of an area. */
export type Shape = {tags: OsmTags; points: Point[]};

/** The Hoddle grid: x runs along Flinders Street and y along Swanston Street. A block is 231 m. */
export const hoddle = createFrame([0, 0], 20);

/** The grid of the northern and eastern suburbs: x runs along Victoria Street from Spring Street. */
export const victoria = createFrame(hoddle(693, 924), -7.5);
