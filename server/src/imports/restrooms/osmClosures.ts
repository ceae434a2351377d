import type {OsmTags} from '../osm/osmFeature.js';

const VENUE_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'office',
  'railway',
];
const LIFECYCLE_STATES = [
  'disused',
  'abandoned',
  'demolished',
  'removed',
  'was',
];
const CLOSED_HOURS_PATTERN =
  /^"?((temporarily|permanently) )?(closed|off)"?( "[^"]*")?$/i;
const CLOSED_NAME_PATTERN = /\(((temporarily|permanently) )?closed\)/i;

/** `disused:amenity=cafe` beside `shop=bakery` only records what the open bakery used to be. */
function isFormerVenue(tags: OsmTags): boolean {
  const hasFormerUse = LIFECYCLE_STATES.some(state =>
    VENUE_KEYS.some(key => `${state}:${key}` in tags),
  );
  const hasCurrentUse = VENUE_KEYS.some(
    key => key in tags && tags[key] !== 'vacant',
  );
  return (hasFormerUse || tags.shop === 'vacant') && !hasCurrentUse;
}

/** Mappers often leave `toilets=yes` on a venue that they mark as closed down. */
export function isMarkedClosed(tags: OsmTags): boolean {
  return (
    LIFECYCLE_STATES.some(state => tags[state] === 'yes') ||
    isFormerVenue(tags) ||
    CLOSED_HOURS_PATTERN.test(
      tags['toilets:opening_hours'] ?? tags.opening_hours ?? '',
    ) ||
    CLOSED_NAME_PATTERN.test(tags.name ?? '')
  );
}
