import { ApiError } from '../../http/errors.ts';

const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 500;
/** The header is sought among this many non-empty rows. */
export const MAX_HEADER_ROW_COUNT = 30;

export function assertByteCount(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTES) return;
  const detail = `The decompressed file exceeds ${MAX_FILE_MEGABYTES} MB`;
  throw new ApiError(413, 'import_file_too_large', detail, { maxMegabytes: MAX_FILE_MEGABYTES });
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  const detail = `The file has more than ${MAX_ROW_COUNT} rows`;
  throw new ApiError(413, 'import_too_many_rows', detail, { maxRowCount: MAX_ROW_COUNT });
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  const detail = `The file has more than ${MAX_COLUMN_COUNT} columns`;
  throw new ApiError(413, 'import_too_many_columns', detail, { maxColumnCount: MAX_COLUMN_COUNT });
}
