import {describe, expect, it} from 'vitest';

import type {OsmTags} from '../../src/imports/osm/osmFeature.js';
import type {StatedFields} from '../../src/imports/records/sourceRow.js';
import {
  getExclusionReason,
  hasRestroom,
  mapRestroomTags,
} from '../../src/imports/restrooms/osmRestroomTags.js';

const CAFE = {amenity: 'cafe', toilets: 'yes'};

describe('hasRestroom', () => {
  it.each<[OsmTags, boolean]>([
    [{amenity: 'toilets'}, true],
    [CAFE, true],
    [{'toilets:wheelchair': 'yes'}, true],
    [{'toilets:wheelchair': 'yes', toilets: 'no'}, false],
    [{amenity: 'cafe', wheelchair: 'yes'}, false],
  ])('for %j returns %s', (tags, expected) => {
    expect(hasRestroom(tags)).toBe(expected);
  });
});

describe('getExclusionReason', () => {
  it.each<[OsmTags, string | undefined]>([
    [{amenity: 'toilets', access: 'private'}, 'not open to the public'],
    [
      {...CAFE, access: 'yes', 'toilets:access': 'no'},
      'not open to the public',
    ],
    [{amenity: 'toilets', 'toilets:position': 'urinal'}, 'urinals only'],
    [{amenity: 'toilets', 'toilets:position': 'seated;urinal'}, undefined],
  ])('for %j returns %j', (tags, expectedReason) => {
    expect(getExclusionReason(tags)).toBe(expectedReason);
  });
});

describe('mapRestroomTags', () => {
  it.each<[OsmTags, StatedFields]>([
    [{access: 'customers'}, {accessType: 'customersOnly'}],
    [{access: 'permit'}, {accessType: 'staffKeyRequired'}],
    [{access: 'permissive'}, {accessType: 'public'}],
    [{wheelchair: 'yes'}, {listedAttributes: {wheelchair: true}}],
    [{wheelchair: 'no'}, {listedAttributes: {wheelchair: false}}],
    [
      {wheelchair: 'designated'},
      {roomType: 'accessible', listedAttributes: {wheelchair: true}},
    ],
    [{centralkey: 'Mlak'}, {keyScheme: 'MLAK'}],
    [{centralkey: 'nks'}, {keyScheme: 'RADAR'}],
    [{centralkey: 'yes', access: 'yes'}, {accessType: 'staffKeyRequired'}],
    [
      {'changing_table:adult': 'yes', shower: 'no'},
      {listedAttributes: {adultChangingTable: true, shower: false}},
    ],
    [{fee: 'yes'}, {hasFee: true}],
    [
      {level: '2', description: 'Beside the lift'},
      {entranceInstructions: 'Level 2\nBeside the lift'},
    ],
    [
      {opening_hours: 'May-Sep 08:00-20:00'},
      {hours: null, hoursNote: 'May-Sep 08:00-20:00'},
    ],
    [
      {opening_hours: '24/7', seasonal: 'summer'},
      {hours: null, hoursNote: 'Seasonal: 24/7'},
    ],
    [{wheelchair: 'limited'}, {}],
    [{changing_table: 'yes'}, {}],
    [{unisex: 'yes'}, {}],
  ])('maps %j to %j', (tags, expectedFields) => {
    expect(mapRestroomTags({amenity: 'toilets', ...tags})).toEqual({
      listedAttributes: {},
      ...expectedFields,
    });
  });

  it('ignores the tags that describe a venue itself', () => {
    expect(
      mapRestroomTags({
        ...CAFE,
        wheelchair: 'yes',
        fee: 'yes',
        description: 'Espresso bar',
      }),
    ).toEqual({listedAttributes: {}});
  });

  it("reads a venue's name and toilets:* tags", () => {
    expect(
      mapRestroomTags({...CAFE, name: 'Kettle', 'toilets:wheelchair': 'yes'}),
    ).toEqual({name: 'Kettle', listedAttributes: {wheelchair: true}});
  });

  it("gives a café's restroom the café's hours", () => {
    expect(
      mapRestroomTags({...CAFE, opening_hours: '24/7'}).hours?.hoursType,
    ).toBe('weekly');
  });

  it("does not give a park's restroom the park's hours", () => {
    expect(
      mapRestroomTags({leisure: 'park', toilets: 'yes', opening_hours: '24/7'})
        .hours,
    ).toBeUndefined();
  });
});
