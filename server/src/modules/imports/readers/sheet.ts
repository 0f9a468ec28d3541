/** A number is one that the file itself types as such. An empty cell is ''. */
export type Cell = string | number;

export interface SourceRow {
  number: number;
  cells: Cell[];
}

/** The non-empty rows of a table, with its title and header rows. */
export interface Sheet {
  name: string;
  rows: SourceRow[];
}

const ZERO_WIDTH_CHARACTERS = /[\u200B\uFEFF]/g;

export function toCell(value: unknown): Cell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return value;
  if (typeof value === 'string') return value.replace(ZERO_WIDTH_CHARACTERS, '').normalize().trim();
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return JSON.stringify(value);
}

export function isFilled(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && cell !== '';
}
