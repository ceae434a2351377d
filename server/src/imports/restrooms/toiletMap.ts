import type {ListedAttributes} from '../../apiTypes.js';
import {parseCoordinates} from '../coordinates.js';
import type {FileImportInput} from '../FileImportInput.js';
import type {ImportCounts} from '../importCounts.js';
import {
  joinNotes,
  type RowContent,
  type StatedFields,
} from '../records/sourceRow.js';
import {readCsvRows} from '../tables/readCsvRows.js';
import {getCell, type TableRow} from '../tables/tableRow.js';
import {importTableFiles, type TableFormat} from './importTableFiles.js';
import {mapToiletMapHours} from './toiletMapHours.js';

const ROOM_FLAGS = [
  'Male',
  'Female',
  'Unisex',
  'AllGender',
  'Accessible',
  'Ambulant',
  'AdultChange',
  'ChangingPlaces',
] as const;
const FLAGS = [
  ...ROOM_FLAGS,
  'DumpPoint',
  'KeyRequired',
  'MLAK24',
  'MLAKAfterHours',
  'PaymentRequired',
  'Shower',
  'ACShower',
] as const;
export const TOILET_MAP_COLUMNS = [
  'FacilityID',
  'Name',
  'State',
  'Latitude',
  'Longitude',
  'AddressNote',
  'AccessNote',
  'OpeningHours',
  'OpeningHoursNote',
  ...FLAGS,
];

const TRUE_PATTERN = /^(true|yes|1)$/i;
const FALSE_PATTERN = /^(false|no|0|)$/i;

type Flag = (typeof FLAGS)[number];
/** The flags that are True. False means not recorded, so it states nothing. */
type Flags = ReadonlySet<Flag>;

function hasAnyFlag(flags: Flags, ...names: Flag[]): boolean {
  return names.some(name => flags.has(name));
}

function mapKeys(flags: Flags): StatedFields {
  const fields: StatedFields = {};
  if (flags.has('MLAK24')) {
    fields.keyScheme = 'MLAK';
    fields.keyScope = hasAnyFlag(flags, 'Male', 'Female')
      ? 'accessibleRoom'
      : 'facility';
  }
  if (flags.has('MLAKAfterHours')) {
    fields.afterHoursKeyScheme = 'MLAK';
  }
  if (
    flags.has('KeyRequired') &&
    !hasAnyFlag(flags, 'MLAK24', 'MLAKAfterHours')
  ) {
    fields.accessType = 'staffKeyRequired';
  }
  return fields;
}

function mapAttributes(flags: Flags): ListedAttributes {
  const getListing = (...names: Flag[]) =>
    hasAnyFlag(flags, ...names) || undefined;
  return {
    wheelchair: getListing('Accessible', 'ChangingPlaces'),
    powerChair: getListing('ChangingPlaces'),
    adultChangingTable: getListing('AdultChange', 'ChangingPlaces'),
    universalChangingTable: getListing('ChangingPlaces'),
    shower: getListing('Shower', 'ACShower'),
  };
}

function mapRow(row: TableRow): RowContent {
  const flags = new Set<Flag>();
  for (const flag of FLAGS) {
    const value = getCell(row, flag);
    if (TRUE_PATTERN.test(value)) {
      flags.add(flag);
    } else if (!FALSE_PATTERN.test(value)) {
      return {status: 'invalid', reason: `${flag} must be True or False`};
    }
  }
  if (flags.has('DumpPoint') && !hasAnyFlag(flags, ...ROOM_FLAGS)) {
    return {status: 'excluded', reason: 'dump point without a toilet'};
  }
  const openingHours = getCell(row, 'OpeningHours');
  const isAccessibleRoom =
    flags.has('ChangingPlaces') ||
    (flags.has('Accessible') && hasAnyFlag(flags, 'Unisex', 'AllGender'));
  return {
    status:
      openingHours.toLowerCase() === 'currently closed' ? 'closed' : 'active',
    point: parseCoordinates(
      getCell(row, 'Latitude'),
      getCell(row, 'Longitude'),
    ),
    fields: {
      name: getCell(row, 'Name') || undefined,
      roomType: isAccessibleRoom ? 'accessible' : undefined,
      hasFee: flags.has('PaymentRequired') || undefined,
      entranceInstructions: joinNotes([
        getCell(row, 'AddressNote'),
        getCell(row, 'AccessNote'),
      ]),
      listedAttributes: mapAttributes(flags),
      ...mapKeys(flags),
      ...mapToiletMapHours(openingHours, getCell(row, 'OpeningHoursNote')),
    },
  };
}

const TOILET_MAP_FORMAT: TableFormat = {
  source: {
    id: 'toilet-map',
    tier: 'government',
    name: 'National Public Toilet Map',
    attribution:
      '© Commonwealth of Australia. Used under the Creative Commons Attribution 3.0 Australia licence.',
    disclaimer:
      'The Commonwealth of Australia does not guarantee the accuracy, currency or completeness of this data.',
    url: 'https://toiletmap.gov.au',
  },
  readRows: filePath => readCsvRows(filePath, TOILET_MAP_COLUMNS),
  identifyRow: row => ({
    externalId: getCell(row, 'FacilityID'),
    area: getCell(row, 'State').toUpperCase(),
  }),
  mapRow,
};

export function importToiletMap(input: FileImportInput): Promise<ImportCounts> {
  return importTableFiles(input, TOILET_MAP_FORMAT);
}
