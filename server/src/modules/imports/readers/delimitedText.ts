import Papa from 'papaparse';
import { unescapeFormula } from '../../../csv/formulaEscape.ts';
import { ApiError } from '../../../http/errors.ts';
import { assertColumnCount, assertRowCount, MAX_HEADER_ROW_COUNT } from '../limits.ts';
import { isFilled, toCell, type Cell, type Sheet, type SourceRow } from './sheet.ts';

export type HeaderScorer = (cells: Cell[]) => number;

/** A tie goes to the first, since commas also occur in decimals and addresses. */
const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
/** `="007"`, which some programs write so that Excel keeps leading zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Papa Parse's own detection is misled by title rows and decimal commas. */
function chooseDelimiter(text: string, scoreHeader: HeaderScorer): string | undefined {
  const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    return Math.max(0, ...data.slice(0, MAX_HEADER_ROW_COUNT).map(scoreHeader));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export function readDelimitedText(rawText: string, scoreHeader: HeaderScorer): Sheet {
  const text = rawText.replace(/\r\n?/g, '\n');
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text, scoreHeader),
    newline: '\n',
    // Fast mode splits the whole text before the row limit can apply.
    fastMode: false,
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        const detail = `Row ${rowNumber} has an unbalanced quotation mark`;
        throw new ApiError(400, 'import_unbalanced_quote', detail, { rowNumber });
      }
      assertColumnCount(data.length);
      const cells = data.map(field => toCell(unescapeFormula(field.replace(TEXT_FORMULA, '$1'))));
      if (cells.some(isFilled)) rows.push({ number: rowNumber, cells });
      assertRowCount(rows.length - MAX_HEADER_ROW_COUNT);
    },
  });
  return { name: '', rows };
}
