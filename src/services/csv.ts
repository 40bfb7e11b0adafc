import { unparse } from 'papaparse';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const UNSAFE_NAME_CHARACTERS = /[\s"%*/:<>?\\|]+/g;
/** Leaves room for a title within the 255 bytes of a file name. */
const MAX_PREFIX_LENGTH = 40;

/** Null and undefined leave the cell empty. */
export type CsvCell = string | number | null | undefined;

export interface CsvTable {
  headers: string[];
  rows: CsvCell[][];
}

/** Prefixes text that a spreadsheet would run as a formula with an apostrophe. */
export function formatCsv({ headers, rows }: CsvTable): string {
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: headers, data: rows }, { escapeFormulae: true })
  );
}

/** `example.com/blog` and `top queries` give `example.com-blog-top-queries.csv`. */
export function createCsvFileName(propertyName: string, title: string): string {
  const prefix = [...propertyName].slice(0, MAX_PREFIX_LENGTH).join('');
  return `${prefix}-${title}.csv`.replace(UNSAFE_NAME_CHARACTERS, '-');
}
