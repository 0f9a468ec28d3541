import { groupBy } from '../../../tables/aggregates.ts';
import type { TableRows } from '../entities/definition.ts';

const BATCH_ROW_COUNT = 2000;

/** In SQL names. Rows travel as JSON, which the server process passes on without decoding. */
export interface InsertBatch {
  table: string;
  columns: string[];
  rowsJson: string;
}

type Row = Record<string, unknown>;

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function listDefinedKeys(row: Row): string[] {
  return Object.keys(row).filter(key => row[key] !== undefined);
}

function buildBatch(table: string, rows: Row[]): InsertBatch {
  const columns = listDefinedKeys(rows[0] ?? {}).map(key => ({ key, name: toSnakeCase(key) }));
  const renameKeys = (row: Row): Row =>
    Object.fromEntries(columns.map(({ key, name }) => [name, row[key]]));
  return {
    table: toSnakeCase(table),
    columns: columns.map(({ name }) => name),
    rowsJson: JSON.stringify(rows.map(renameKeys)),
  };
}

/** The rows of a batch set the same columns, so that the other columns take their defaults. */
export function buildBatches(records: TableRows[]): InsertBatch[] {
  const batches: InsertBatch[] = [];
  for (const table of Object.keys(records[0] ?? {}) as (keyof TableRows)[]) {
    const tableRows = records.flatMap((record): Row[] => record[table] ?? []);
    for (const rows of groupBy(tableRows, row => listDefinedKeys(row).join()).values()) {
      for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
        batches.push(buildBatch(table, rows.slice(start, start + BATCH_ROW_COUNT)));
      }
    }
  }
  return batches;
}
