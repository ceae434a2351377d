import {isDeepStrictEqual} from 'node:util';

import type {Coordinates} from '../../apiTypes.js';
import {parseCoordinates} from '../coordinates.js';
import {parseHoursText} from '../hours/parseHoursText.js';
import {
  joinNotes,
  type RowContent,
  type StatedFields,
} from '../records/sourceRow.js';
import {getCell, type TableRow} from '../tables/tableRow.js';
import type {Condition, OpenDataMapping} from './openDataMapping.js';

// About 0.1 m, and fewer digits than a spreadsheet keeps.
const ID_DECIMAL_PLACES = 6;

type Columns = OpenDataMapping['columns'];

function matchesConditions(row: TableRow, conditions: Condition[]): boolean {
  return conditions.every(({column, equals, contains}) => {
    const value = getCell(row, column).toLowerCase();
    return (
      equals.includes(value) || contains.some(part => value.includes(part))
    );
  });
}

function getPoint(row: TableRow, {position}: Columns): Coordinates | undefined {
  if (position === undefined) {
    return row.point;
  }
  if (typeof position === 'string') {
    const [, latitude = '', longitude = ''] =
      /^\(?([^,]+),([^,)]+)\)?$/.exec(getCell(row, position)) ?? [];
    return parseCoordinates(latitude, longitude);
  }
  return parseCoordinates(
    getCell(row, position.latitude),
    getCell(row, position.longitude),
  );
}

function getName(row: TableRow, columns: Columns): string | undefined {
  return columns.name.map(column => getCell(row, column)).find(Boolean);
}

export function getOpenDataId(row: TableRow, columns: Columns): string {
  const id = columns.id && getCell(row, columns.id);
  if (id) {
    return id;
  }
  const point = getPoint(row, columns);
  return [
    point?.lat.toFixed(ID_DECIMAL_PLACES),
    point?.lng.toFixed(ID_DECIMAL_PLACES),
    getName(row, columns)?.toLowerCase(),
  ].join();
}

function applyRules(
  row: TableRow,
  rules: OpenDataMapping['rules'],
): StatedFields {
  return rules
    .filter(rule => matchesConditions(row, rule.when))
    .reduce<StatedFields>(
      (fields, {set}) => ({
        ...fields,
        ...set,
        listedAttributes: {...fields.listedAttributes, ...set.listedAttributes},
      }),
      {},
    );
}

/** Hours are known only when every season has the same ones and no rule adds a note. */
function mapHours(
  row: TableRow,
  {hours: hoursColumns = {}}: Columns,
  ruleNote: string,
): StatedFields {
  const seasons = Object.entries(
    typeof hoursColumns === 'string'
      ? {'All year': hoursColumns}
      : hoursColumns,
  ).map(([label, column]) => ({label, text: getCell(row, column)}));
  const texts = [...new Set(seasons.map(({text}) => text))];
  const [hours, ...otherHours] = texts.map(parseHoursText);
  if (
    hours &&
    !ruleNote &&
    otherHours.every(other => isDeepStrictEqual(other, hours))
  ) {
    return {hours, hoursNote: null};
  }
  const notes =
    texts.length > 1
      ? seasons.map(({label, text}) => text && `${label}: ${text}`)
      : texts;
  const hoursNote = joinNotes([...notes, ruleNote]);
  return hoursNote === undefined ? {} : {hours: null, hoursNote};
}

export function mapOpenDataRow(
  row: TableRow,
  mapping: OpenDataMapping,
): RowContent {
  const {columns} = mapping;
  if (!matchesConditions(row, mapping.keepWhen)) {
    return {status: 'excluded', reason: 'does not match keepWhen'};
  }
  const point = getPoint(row, columns);
  if (point === undefined) {
    return {
      status: 'invalid',
      reason: 'geometry must be a point or an area with numeric coordinates',
    };
  }
  const ruleFields = applyRules(row, mapping.rules);
  const name = getName(row, columns);
  const instructions = columns.entranceInstructions
    .map(column => getCell(row, column))
    .filter(instruction => instruction !== name);
  return {
    status: matchesConditions(row, mapping.openWhen) ? 'active' : 'closed',
    point,
    fields: {
      name,
      entranceInstructions: joinNotes(instructions),
      ...ruleFields,
      ...mapHours(row, columns, ruleFields.hoursNote ?? ''),
    },
  };
}
