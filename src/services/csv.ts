import { unparse } from 'papaparse';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** The library's own pattern misses text that has a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Null and undefined leave the cell empty. */
export type CsvCell = string | number | null | undefined;

export interface CsvColumn<Row> {
  header: string;
  getCell: (row: Row) => CsvCell;
}

export interface CsvTable {
  headers: string[];
  rows: CsvCell[][];
}

/** Prefixes text that a spreadsheet would run as a formula with an apostrophe. */
export function formatCsv({ headers, rows }: CsvTable): string {
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: headers, data: rows }, { escapeFormulae: FORMULA_PREFIX })
  );
}

export function createCsvTable<Row>(
  rows: Row[],
  columns: CsvColumn<Row>[],
): CsvTable {
  return {
    headers: columns.map(column => column.header),
    rows: rows.map(row => columns.map(column => column.getCell(row))),
  };
}
