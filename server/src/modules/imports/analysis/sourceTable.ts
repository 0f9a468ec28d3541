import { ApiError } from '../../../http/errors.ts';
import type { Field } from '../entities/definition.ts';
import { assertColumnCount, assertRowCount, MAX_HEADER_ROW_COUNT } from '../limits.ts';
import { readSheets } from '../readers/readSheets.ts';
import { isFilled, type Cell, type SourceRow } from '../readers/sheet.ts';
import type { ImportSettings, Preview } from '../schemas.ts';
import { createHeaderScorer, MAX_HEADER_LENGTH } from './headers.ts';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 200;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface SourceTable extends Pick<
  Preview,
  'sheetNames' | 'sheetIndex' | 'hasHeader' | 'columns'
> {
  /** The rows under the header. */
  rows: SourceRow[];
}

export function formatSample(cell: Cell): string {
  return String(cell).slice(0, MAX_SAMPLE_LENGTH);
}

/** The first distinct values. */
export function listSamples(
  rows: SourceRow[],
  getCell: (row: SourceRow) => Cell | undefined,
): string[] {
  const samples = new Set<string>();
  for (const row of rows) {
    const cell = getCell(row);
    if (isFilled(cell)) samples.add(formatSample(cell));
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

/** A, B, … Z, AA, as a spreadsheet names its columns. */
function formatColumnLetters(index: number): string {
  const prefix =
    index < LETTERS.length ? '' : formatColumnLetters(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

function listColumns(header: SourceRow | undefined, rows: SourceRow[]): Preview['columns'] {
  const columnCount =
    header?.cells.length ?? rows.reduce((max, { cells }) => Math.max(max, cells.length), 0);
  assertColumnCount(columnCount);
  return Array.from({ length: columnCount }, (_, index) => {
    const title = String(header?.cells[index] ?? '').slice(0, MAX_HEADER_LENGTH);
    return {
      name: title.replace(/\s+/g, ' ') || `Col. ${formatColumnLetters(index)}`,
      samples: listSamples(rows, ({ cells }) => cells[index]),
    };
  });
}

function findMaxIndex(scores: number[]): number {
  return scores.indexOf(Math.max(...scores));
}

/** Finds the sheet and the header row that best match `fields`, unless `settings` names them. */
export async function readSourceTable(
  content: Buffer,
  fields: Field[],
  settings: ImportSettings,
): Promise<SourceTable> {
  const scoreHeader = createHeaderScorer(fields);
  const sheets = (await readSheets(content, scoreHeader)).filter(({ rows }) => rows.length > 1);
  const scoresBySheet = sheets.map(({ rows }) =>
    rows.slice(0, MAX_HEADER_ROW_COUNT).map(({ cells }) => scoreHeader(cells)),
  );
  const bestSheetIndex = findMaxIndex(scoresBySheet.map(scores => Math.max(...scores)));
  const { sheetIndex = bestSheetIndex, hasHeader = true } = settings;

  const sheetRows = sheets[sheetIndex]?.rows ?? [];
  const headerIndex = hasHeader ? findMaxIndex(scoresBySheet[sheetIndex] ?? []) : -1;
  const header = sheetRows[headerIndex];
  const repeatsHeader = ({ cells }: SourceRow): boolean =>
    cells.every((cell, index) => cell === header?.cells[index]);
  const rows = sheetRows.slice(headerIndex + 1).filter(row => !repeatsHeader(row));
  if (rows.length === 0) throw new ApiError(400, 'import_file_empty', 'The table has no data row');
  assertRowCount(rows.length);

  const sheetNames = sheets.map(({ name }) => name);
  return { sheetNames, sheetIndex, hasHeader, columns: listColumns(header, rows), rows };
}
