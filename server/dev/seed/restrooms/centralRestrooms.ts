import {fromHoddle} from '../city/frames.js';
import {
  ACCESSIBLE_ROOM,
  ALWAYS_OPEN,
  CHANGING_ROOM,
  DAYLIGHT,
  PRIVATE_ROOM,
  type SeedRestroom,
} from './seedRestroom.js';

/**
 * The restrooms around the default position, fromHoddle(-110, 46), nearest first. End-to-end tests rely on them:
 * the nearest is locked to MLAK, and the nearest four never close, so Emergency does not depend on the clock.
 */
export const CENTRAL_RESTROOMS: SeedRestroom[] = [
  {
    name: 'Laneway Library',
    point: fromHoddle(-165, 122),
    roomType: 'single',
    keyScheme: 'MLAK',
    hoursText: ALWAYS_OPEN,
    entranceInstructions: 'Level 1, past the lifts',
    listedAttributes: {wheelchair: true},
    yesVotes: {singleOccupancy: 5, secureLock: 4, enclosedSink: 1},
    noVotes: {shower: 2},
  },
  {
    name: 'Collins Arcade',
    point: fromHoddle(12, 100),
    roomType: 'single',
    hoursText: ALWAYS_OPEN,
    hasFee: false,
    entranceInstructions: 'Inside the arcade, second door on the left',
    yesVotes: ACCESSIBLE_ROOM,
  },
  {
    name: 'Station concourse',
    point: fromHoddle(-12, -95),
    listedAttributes: {wheelchair: true},
  },
  {
    name: 'Market Lane',
    point: fromHoddle(-312, 28),
    roomType: 'family',
    accessType: 'customersOnly',
    hoursText: ALWAYS_OPEN,
    listedAttributes: {flatChangingSpace: true},
  },
  {
    name: 'Civic Arcade, ground floor',
    point: fromHoddle(-68, 275),
    roomType: 'accessible',
    keyScheme: 'MLAK',
    hoursText: 'Mon-Sun 8am-6pm',
    entranceInstructions: 'Beside the information desk',
    yesVotes: CHANGING_ROOM,
  },
  {
    name: 'Riverside walk',
    point: fromHoddle(-275, -118),
    hoursText: DAYLIGHT,
    closedReportCount: 3,
  },
  {
    name: 'Promenade kiosk',
    point: fromHoddle(-75, -268),
    roomType: 'single',
    hoursText: ALWAYS_OPEN,
    entranceInstructions: 'At river level, below Princes Bridge',
    yesVotes: {...PRIVATE_ROOM, wheelchair: 1},
  },
];
