import {expect, it} from 'vitest';

import type {OsmTags} from '../../src/imports/osm/osmFeature.js';
import {isMarkedClosed} from '../../src/imports/restrooms/osmClosures.js';

it.each<OsmTags>([
  {'disused:amenity': 'cafe'},
  {'was:shop': 'bakery'},
  {shop: 'vacant'},
  {amenity: 'toilets', abandoned: 'yes'},
  {amenity: 'toilets', opening_hours: 'off'},
  {amenity: 'toilets', opening_hours: 'closed "flood damage"'},
  {amenity: 'bar', opening_hours: '"Temporarily closed"'},
  {amenity: 'bar', opening_hours: '24/7', 'toilets:opening_hours': 'closed'},
  {amenity: 'toilets', name: 'Pier block (Closed)'},
])('counts %j as closed', tags => {
  expect(isMarkedClosed(tags)).toBe(true);
});

it.each<OsmTags>([
  {building: 'yes'},
  {shop: 'bakery', 'disused:amenity': 'cafe'},
  {building: 'yes', 'disused:website': 'https://example.com'},
  {amenity: 'toilets', disused: 'no'},
  {amenity: 'toilets', opening_hours: '08:00-18:00; Mo closed'},
  {amenity: 'toilets', name: 'Pier block (closed at night)'},
])('does not count %j as closed', tags => {
  expect(isMarkedClosed(tags)).toBe(false);
});
