import type {Attribute} from '../../../src/apiTypes.js';
import type {StatedFields} from '../../../src/imports/records/sourceRow.js';
import type {Point} from '../geometry.js';

/** The number of visitors who gave one answer, by attribute. */
export type VoteCounts = Partial<Record<Attribute, number>>;

export type SeedRestroom = StatedFields & {
  point: Point;
  /** In the wording of a council's file, such as `Mon-Fri 9am-5pm`. */
  hoursText?: string;
  yesVotes?: VoteCounts;
  noVotes?: VoteCounts;
  closedReportCount?: number;
};

export const ALWAYS_OPEN = '24 hours';
export const DAYLIGHT = 'Daylight hours';
export const OFFICE_HOURS = 'Mon-Fri 8am-6pm';
export const SHOP_HOURS = 'Sat-Wed 10am-7pm, Thu-Fri 10am-9pm';
export const STATION_HOURS = 'Mon-Sun 5am-1am';

export const PRIVATE_ROOM: VoteCounts = {singleOccupancy: 3, secureLock: 2};
export const ACCESSIBLE_ROOM: VoteCounts = {
  singleOccupancy: 4,
  secureLock: 4,
  enclosedSink: 3,
  wheelchair: 4,
  flatThreshold: 3,
};
export const CHANGING_ROOM: VoteCounts = {
  ...ACCESSIBLE_ROOM,
  powerChair: 3,
  flatChangingSpace: 2,
  adultChangingTable: 3,
  universalChangingTable: 2,
  shower: 2,
};
