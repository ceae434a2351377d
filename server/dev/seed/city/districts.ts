import type {Quadrilateral} from '../geometry.js';
import {fromHoddle, fromVictoria} from './frames.js';

/** Streets are evenly spaced from edge to edge. `-` is an edge whose street is defined elsewhere. "Street" is implied. */
type District = {
  /** South-west, south-east, north-east, north-west. */
  corners: Quadrilateral;
  westToEast: string;
  southToNorth: string;
};

export const DISTRICTS: Record<string, District> = {
  hoddleGrid: {
    corners: [
      fromHoddle(-1155, 0),
      fromHoddle(693, 0),
      fromHoddle(693, 924),
      fromHoddle(-1155, 924),
    ],
    westToEast:
      'Spencer, King, William, Queen, Elizabeth, Swanston, Russell, Exhibition, Spring',
    southToNorth:
      'Flinders, Flinders Lane, Collins, Little Collins, Bourke, Little Bourke, Lonsdale, Little Lonsdale, La Trobe',
  },
  cityNorth: {
    corners: [
      fromHoddle(-693, 924),
      fromHoddle(462, 924),
      fromVictoria(-260, 0),
      fromVictoria(-1562, 0),
    ],
    westToEast: 'William, Queen, Elizabeth, Swanston, Russell, Exhibition',
    southToNorth: '-, -',
  },
  docklands: {
    corners: [
      fromHoddle(-1848, 0),
      fromHoddle(-1386, 0),
      fromHoddle(-1386, 924),
      fromHoddle(-1848, 924),
    ],
    westToEast: 'Harbour Esplanade, Navigation Drive, Village, Wurundjeri Way',
    southToNorth: 'Flinders, Collins, Bourke, Stadium Drive, La Trobe',
  },
  westMelbourne: {
    corners: [
      fromHoddle(-1386, 924),
      fromHoddle(-924, 924),
      fromVictoria(-1823, 0),
      fromVictoria(-2343, 0),
    ],
    westToEast: 'Adderley, Spencer, King',
    southToNorth:
      '-, Jeffcott, Batman, Dudley, Rosslyn, Stanley, Roden, Hawke, -',
  },
  northMelbourne: {
    corners: [
      fromVictoria(-2343, 0),
      fromVictoria(-1041, 0),
      fromVictoria(-1041, 1150),
      fromVictoria(-2343, 1150),
    ],
    westToEast:
      'Abbotsford, Curzon, Errol, Leveson, Chetwynd, Howard, Capel, Peel, Berkeley, Barry, -',
    southToNorth: '-, Queensberry, Pelham, Grattan, Haines, Story',
  },
  carlton: {
    corners: [
      fromVictoria(-1041, 0),
      fromVictoria(-260, 0),
      fromVictoria(-260, 1150),
      fromVictoria(-1041, 1150),
    ],
    westToEast:
      'Leicester, Bouverie, Swanston, Cardigan, Lygon, Drummond, Rathdowne',
    southToNorth: '-, Queensberry, Pelham, Grattan, Faraday, Elgin',
  },
  carltonEast: {
    corners: [
      fromVictoria(-260, 720),
      fromVictoria(190, 720),
      fromVictoria(190, 1150),
      fromVictoria(-260, 1150),
    ],
    westToEast: '-, Canning, Station, -',
    southToNorth: 'Carlton, Barkly, Murchison, Elgin',
  },
  fitzroy: {
    corners: [
      fromVictoria(190, 0),
      fromVictoria(1770, 0),
      fromVictoria(1770, 1150),
      fromVictoria(190, 1150),
    ],
    westToEast:
      'Nicholson, Fitzroy, Brunswick, Napier, Gore, Smith, Oxford, Wellington, Rokeby, Islington, Hoddle',
    southToNorth: '-, Gertrude, Webb, Hanover, Moor, Johnston',
  },
  eastMelbourne: {
    corners: [
      fromVictoria(1130, -819),
      fromVictoria(1770, -819),
      fromVictoria(1770, 0),
      fromVictoria(1130, 0),
    ],
    westToEast: 'Clarendon, Powlett, Simpson, Hoddle',
    southToNorth: '-, George, Hotham, Gipps, -, -',
  },
  richmond: {
    corners: [
      fromVictoria(1770, -1680),
      fromVictoria(3100, -1680),
      fromVictoria(3100, 0),
      fromVictoria(1770, 0),
    ],
    westToEast: '-, Rotherwood, Lennox, Waltham, Church, Mary, Coppin, Burnley',
    southToNorth:
      'Swan, Tanner, Rowena Parade, Goodwood, Bridge Road, Highett, Egan, York, -',
  },
  southbank: {
    corners: [
      fromHoddle(-739, -1950),
      [425, -1700],
      [255, -725],
      fromHoddle(-739, -780),
    ],
    westToEast: '-, Moore, Sturt, Dodds, Wells, -',
    southToNorth:
      'Albert Road, Raglan, Park, Bank, Dorcas, Coventry, Miles, Grant',
  },
  southMelbourne: {
    corners: [
      fromHoddle(-2195, -1950),
      fromHoddle(-739, -1950),
      fromHoddle(-739, -780),
      fromHoddle(-2195, -780),
    ],
    westToEast:
      'Pickles, Nelson Road, Montague, Ferrars, Cecil, Clarendon, Moray, Eastern Road',
    southToNorth:
      'Albert Road, Raglan, Park, Bank, Dorcas, Coventry, York, Market',
  },
  southWharf: {
    corners: [
      fromHoddle(-2195, -780),
      fromHoddle(-1155, -780),
      fromHoddle(-1155, -340),
      fromHoddle(-2195, -340),
    ],
    westToEast: 'Boundary, Johnson, Montague, Ferrars, Cecil, Clarendon',
    southToNorth: '-, Gladstone, Munro, Normanby Road',
  },
  southYarra: {
    corners: [
      [760, -2450],
      [1640, -2450],
      [1712, -1885],
      [425, -1700],
    ],
    westToEast: 'St Kilda Road, Millswyn, Hope, Leopold, Marne, Walsh, -',
    southToNorth: 'Commercial Road, Pasley, Toorak Road, -',
  },
  albertPark: {
    corners: [
      fromHoddle(-2195, -2550),
      fromHoddle(-1363, -2550),
      fromHoddle(-1363, -1950),
      fromHoddle(-2195, -1950),
    ],
    westToEast: 'Foote, Victoria Avenue, Montague, Ferrars, Canterbury Road',
    southToNorth: 'Danks, Page, Richardson, Kerferd Road, -',
  },
};
