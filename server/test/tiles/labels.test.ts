import fc from 'fast-check';
import {expect, it} from 'vitest';

import {areColliding, getHalfExtent} from '../../src/tiles/labels/label.js';
import {BLOCK_SIZE_POINTS} from '../../src/tiles/labels/labelBlock.js';
import {
  abbreviateStreetName,
  wrapText,
} from '../../src/tiles/labels/labelText.js';
import {placeLineLabels} from '../../src/tiles/labels/lineLabels.js';
import {placePointLabels} from '../../src/tiles/labels/pointLabels.js';
import type {NamedFeature} from '../../src/tiles/tileQueries.js';

function createStreet(
  name: string,
  ...positions: NamedFeature['positions']
): NamedFeature {
  return {layer: 'street', name, positions};
}

const coordinate = fc.integer({min: 0, max: BLOCK_SIZE_POINTS});
const position = fc.tuple(coordinate, coordinate);
const randomStreetLabels = fc
  .array(fc.tuple(position, position), {minLength: 30, maxLength: 30})
  .map(lines =>
    lines.map((line, index) => createStreet(`Route ${index}`, ...line)),
  )
  .map(streets => placeLineLabels(streets, []));
const PROPERTY_OPTIONS = {seed: 1, numRuns: 30};

it.each([
  ['Collins Street', 'Collins St'],
  ['West 34th Street', 'W 34th St'],
  ['Park Avenue South', 'Park Ave S'],
  ['West Street', 'West St'],
  ['Court Street', 'Court St'],
  ['The Esplanade', 'The Esplanade'],
  ['Avenue A', 'Avenue A'],
])('abbreviates %s as %s', (name, expectedText) => {
  expect(abbreviateStreetName(name)).toBe(expectedText);
});

it('wraps a long name between words', () => {
  expect(wrapText('Queen Victoria Gardens')).toEqual([
    'Queen Victoria',
    'Gardens',
  ]);
});

it('keeps the name of a westward street upright', () => {
  const [label] = placeLineLabels(
    [createStreet('Elm Street', [600, 510], [400, 500])],
    [],
  );

  expect(label?.angle).toBeCloseTo(0.05);
});

it('names a dual carriageway once', () => {
  const carriageways = [500, 530].map(y =>
    createStreet('Elm Street', [400, y], [600, y]),
  );

  expect(placeLineLabels(carriageways, [])).toHaveLength(1);
});

it('moves a street name off the name of a crossing street', () => {
  const [, label] = placeLineLabels(
    [
      createStreet('Elm Street', [400, 500], [600, 500]),
      createStreet('Oak Street', [500, 400], [500, 600]),
    ],
    [],
  );

  expect(label?.y).toBeGreaterThan(525);
});

it('shows the first of two colliding place names', () => {
  const labels = placePointLabels([
    {layer: 'cityName', name: 'Elmton', positions: [[100, 100]]},
    {layer: 'suburbName', name: 'Oakleigh', positions: [[120, 105]]},
  ]);

  expect(labels.map(label => label.textLines)).toEqual([['Elmton']]);
});

it('never overlaps two street names', () => {
  fc.assert(
    fc.property(randomStreetLabels, labels =>
      labels.every(label =>
        labels.every(
          other => other === label || !areColliding(label, other, 0),
        ),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

it('keeps every street name inside its block', () => {
  const center = BLOCK_SIZE_POINTS / 2;
  fc.assert(
    fc.property(randomStreetLabels, labels =>
      labels.every(
        label =>
          Math.abs(label.x - center) + getHalfExtent(label, 0) < center &&
          Math.abs(label.y - center) + getHalfExtent(label, Math.PI / 2) <
            center,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});
