import type {Coordinates} from '../../apiTypes.js';

/** One CSV record or GeoJSON feature. */
export type TableRow = {
  /** Identifies the row in reports, such as `line 12`. */
  location: string;
  /** Keyed by normalized column name. */
  cells: Map<string, string>;
  /** The position of a GeoJSON feature. */
  point?: Coordinates;
  /** Set when the row's structure makes its cells unreliable. */
  parseError?: string;
};

/** Equates `Park Name`, `ParkName` and `park_name`, but not `_id` and `id`, which portals export side by side. */
export function normalizeColumnName(column: string): string {
  return column
    .trim()
    .toLowerCase()
    .replaceAll(/(?!^)[\s_]/g, '');
}

/** Returns the trimmed text of a cell, or '' when the row lacks it. */
export function getCell(row: TableRow, column: string): string {
  const value = row.cells.get(normalizeColumnName(column)) ?? '';
  return value
    .replaceAll(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .normalize()
    .trim();
}
