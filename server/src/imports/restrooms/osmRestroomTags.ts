import type {AccessType, KeyScheme} from '../../apiTypes.js';
import {parseOsmHours} from '../hours/parseOsmHours.js';
import type {OsmTags} from '../osm/osmFeature.js';
import {joinNotes, type StatedFields} from '../records/sourceRow.js';

const ACCESS_TYPE_BY_VALUE = new Map<string, AccessType>([
  ['customers', 'customersOnly'],
  ['key', 'staffKeyRequired'],
  ['permit', 'staffKeyRequired'],
  ['yes', 'public'],
  ['public', 'public'],
  ['permissive', 'public'],
]);
const KEY_SCHEME_BY_VALUE = new Map<string, KeyScheme>([
  ['mlak', 'MLAK'],
  ['nks', 'RADAR'],
  ['radar', 'RADAR'],
  ['eurokey', 'Eurokey'],
  ['no', 'none'],
]);
const BOOLEAN_BY_VALUE = new Map([
  ['yes', true],
  ['designated', true],
  ['no', false],
]);
// On a venue, only these describe its restroom without the `toilets:` prefix.
const INHERITED_VENUE_KEYS = ['access', 'centralkey', 'changing_table:adult'];

function isStandalone(tags: OsmTags): boolean {
  return tags.amenity === 'toilets';
}

export function hasRestroom(tags: OsmTags): boolean {
  return (
    isStandalone(tags) ||
    tags.toilets === 'yes' ||
    (tags['toilets:wheelchair'] === 'yes' && tags.toilets !== 'no')
  );
}

function getRestroomTag(tags: OsmTags, key: string): string | undefined {
  const prefixedValue = tags[`toilets:${key}`];
  if (isStandalone(tags)) {
    return tags[key] ?? prefixedValue;
  }
  return (
    prefixedValue ??
    (INHERITED_VENUE_KEYS.includes(key) ? tags[key] : undefined)
  );
}

function getKeyword(tags: OsmTags, key: string): string {
  return getRestroomTag(tags, key)?.trim().toLowerCase() ?? '';
}

export function getExclusionReason(tags: OsmTags): string | undefined {
  if (['private', 'no'].includes(getKeyword(tags, 'access'))) {
    return 'not open to the public';
  }
  return tags['toilets:position'] === 'urinal' ? 'urinals only' : undefined;
}

function mapHours(tags: OsmTags): StatedFields {
  // A café's restroom opens with the café, but a park's or a station's keeps hours of its own.
  const sharesVenueHours =
    Boolean(tags.amenity || tags.shop || tags.tourism === 'museum') &&
    !tags.public_transport;
  const value =
    getRestroomTag(tags, 'opening_hours') ??
    (sharesVenueHours ? tags.opening_hours : undefined);
  if (!value) {
    return {};
  }
  const isSeasonal = !['', 'no'].includes(getKeyword(tags, 'seasonal'));
  if (isSeasonal) {
    return {hours: null, hoursNote: `Seasonal: ${value}`};
  }
  const hours = parseOsmHours(value);
  return hours ? {hours} : {hours: null, hoursNote: value};
}

export function mapRestroomTags(tags: OsmTags): StatedFields {
  const getBoolean = (key: string) =>
    BOOLEAN_BY_VALUE.get(getKeyword(tags, key));
  const centralKey = getKeyword(tags, 'centralkey');
  const keyScheme = KEY_SCHEME_BY_VALUE.get(centralKey);
  const hasUnknownKey = centralKey !== '' && keyScheme === undefined;
  const level =
    getRestroomTag(tags, 'level:ref') ?? getRestroomTag(tags, 'level');
  return {
    name: tags.name?.trim() || undefined,
    roomType:
      getKeyword(tags, 'wheelchair') === 'designated'
        ? 'accessible'
        : undefined,
    keyScheme,
    accessType: hasUnknownKey
      ? 'staffKeyRequired'
      : ACCESS_TYPE_BY_VALUE.get(getKeyword(tags, 'access')),
    hasFee: getBoolean('fee'),
    entranceInstructions: joinNotes([
      level && `Level ${level}`,
      getRestroomTag(tags, 'description'),
    ]),
    listedAttributes: {
      wheelchair: getBoolean('wheelchair'),
      adultChangingTable: getBoolean('changing_table:adult'),
      shower: getBoolean('shower'),
    },
    ...mapHours(tags),
  };
}
