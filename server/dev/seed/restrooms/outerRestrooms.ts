import {fromHoddle, fromVictoria} from '../city/frames.js';
import {
  ACCESSIBLE_ROOM,
  ALWAYS_OPEN,
  CHANGING_ROOM,
  DAYLIGHT,
  OFFICE_HOURS,
  PRIVATE_ROOM,
  type SeedRestroom,
  SHOP_HOURS,
} from './seedRestroom.js';

export const OUTER_RESTROOMS: SeedRestroom[] = [
  {
    name: 'Signal Hill pavilion',
    point: fromHoddle(-800, 1080),
    hoursText: DAYLIGHT,
  },
  {
    name: 'Fountain lawn',
    point: fromVictoria(-35, 235),
    roomType: 'accessible',
    hoursText: DAYLIGHT,
  },
  {
    name: 'Piazza corner',
    point: fromVictoria(-530, 470),
    yesVotes: PRIVATE_ROOM,
  },
  {
    name: 'Student union',
    point: fromVictoria(-900, 700),
    hoursText: OFFICE_HOURS,
    yesVotes: ACCESSIBLE_ROOM,
  },
  {name: 'Errol Street hall', point: fromVictoria(-2075, 240)},
  {
    name: 'Gertrude Street clinic',
    point: fromVictoria(520, 220),
    hoursText: OFFICE_HOURS,
    yesVotes: CHANGING_ROOM,
  },
  {name: 'Smith Street car park', point: fromVictoria(990, 600), hasFee: true},
  {
    name: 'Conservatory',
    point: fromVictoria(800, -690),
    roomType: 'family',
    hoursText: DAYLIGHT,
  },
  {
    name: 'Elm avenue',
    point: fromVictoria(1040, -370),
    hoursNote: 'October to March, 7am to 9pm',
  },
  {name: 'Stadium gate 3', point: [1420, -110], roomType: 'multi'},
  {
    name: 'Swan Street plaza',
    point: fromVictoria(2140, -1670),
    roomType: 'single',
  },
  {
    name: 'Bridge Road baths',
    point: fromVictoria(2520, -830),
    hasFee: true,
    yesVotes: {...ACCESSIBLE_ROOM, shower: 4},
  },
  {name: 'River terrace playground', point: [520, -195], roomType: 'family'},
  {name: 'Boat sheds', point: [330, -275], hoursText: DAYLIGHT},
  {name: 'Music lawn', point: [560, -650], closedReportCount: 1},
  {name: 'Lakeside tea rooms', point: [1060, -1440], yesVotes: ACCESSIBLE_ROOM},
  {name: 'Memorial forecourt', point: [450, -1380], keyScheme: 'MLAK'},
  {name: 'Theatre walk', point: fromHoddle(-150, -440), roomType: 'accessible'},
  {
    name: 'Queensbridge Square',
    point: fromHoddle(-540, -262),
    hoursText: ALWAYS_OPEN,
    yesVotes: PRIVATE_ROOM,
  },
  {name: 'Ballet school courtyard', point: [0, -950], roomType: 'single'},
  {
    name: 'Coventry Street market',
    point: fromHoddle(-1350, -1105),
    hoursText: SHOP_HOURS,
  },
  {point: fromHoddle(-1145, -1600)},
  {
    name: 'Lake boathouse',
    point: fromHoddle(-900, -1990),
    roomType: 'accessible',
  },
  {
    name: 'Wharf truck stop',
    point: fromHoddle(-1560, -350),
    hoursText: ALWAYS_OPEN,
    yesVotes: {...CHANGING_ROOM, truckParking: 3},
  },
  {
    name: 'Harbour ferry pier',
    point: fromHoddle(-1840, 560),
    roomType: 'single',
  },
];
