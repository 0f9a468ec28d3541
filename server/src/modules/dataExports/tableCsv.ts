import Papa from 'papaparse';
import { escapeFormula } from '../../csv/formulaEscape.ts';
import { formatInstant } from '../../time/zonedTime.ts';
import { isSecretColumn } from './selections.ts';

/** An audit event holds whole rows, secret columns included. */
function omitSecrets(key: string, value: unknown): unknown {
  return isSecretColumn(key) ? undefined : value;
}

function formatField(value: unknown, timeZone: string): string {
  if (value === null) return '';
  if (value instanceof Date) return formatInstant(value, timeZone);
  return typeof value === 'string' ? escapeFormula(value) : JSON.stringify(value, omitSecrets);
}

export async function* generateTableCsv(
  columnNames: string[],
  batches: AsyncIterable<unknown[][]>,
  timeZone: string,
): AsyncGenerator<string> {
  yield `${Papa.BYTE_ORDER_MARK}${Papa.unparse([columnNames])}\r\n`;
  for await (const rows of batches) {
    const records = rows.map(row => row.map(value => formatField(value, timeZone)));
    yield `${Papa.unparse(records)}\r\n`;
  }
}
