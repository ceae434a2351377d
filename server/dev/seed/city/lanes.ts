import {fromHoddle, type Shape} from './frames.js';

const HALF_BLOCK_METERS = 115.5;

/** One row per half block, from Flinders Street northward: each lane's x in the Hoddle grid. */
const LANE_ROWS = [
  'Downie Street -1070, Custom House Lane -780, Bond Street -385, Mill Place -305, Degraves Street -112, Hosier Lane 160, Oliver Lane 290, AC/DC Lane 370, Spark Lane 590',
  'Francis Street -1010, Highlander Lane -840, Fulham Place -350, Centre Place -125, Manchester Lane -62, Regent Place 90, George Parade 350',
  'Church Street -820, Bank Place -560, McKillop Street -380, Block Place -165, Howey Place -75, Baptist Place 150, Alfred Place 340, Ridgway Place 590',
  'Godfrey Street -1060, Church Lane -830, Gresham Street -590, The Causeway -170, Union Lane -70, Royal Lane 130, Coromandel Place 330, Meyers Place 600',
  'Rose Lane -1050, Ramsay Lane -790, Hardware Lane -370, Postal Lane -180, Bullens Lane 150, Market Lane 340, Crossley Street 540, Liverpool Street 610',
  'Merritts Place -1020, Crombie Lane -850, Goldie Place -410, Hardware Lane -370, Niagara Lane -310, Caledonian Lane -60, Tattersalls Lane 60, Heffernan Lane 160, Cohen Place 390',
  'Elliott Lane -1060, Healeys Lane -830, Guests Lane -600, Hardware Street -370, Drewery Lane -80, Red Cape Lane 120, Jones Lane 350, Casselden Place 580',
  'Park Street -990, Chisholm Place -800, Wicklow Lane -570, Sutherland Street -320, Knox Place -110, Exploration Lane 330, Bennetts Lane 390',
];

export const LANES: Shape[] = LANE_ROWS.flatMap((row, rowIndex) =>
  [...row.matchAll(/([A-Z][^,]+) (-?\d+)/g)].map(([, name = '', x]) => ({
    tags: {highway: 'service', name},
    points: [
      fromHoddle(Number(x), rowIndex * HALF_BLOCK_METERS),
      fromHoddle(Number(x), (rowIndex + 1) * HALF_BLOCK_METERS),
    ],
  })),
);
