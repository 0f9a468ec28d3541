import { buffer } from 'node:stream/consumers';
import { ZipArchive } from 'archiver';
import readExcelFile from 'read-excel-file/node';
import { assertRowCount, MAX_HEADER_ROW_COUNT } from '../limits.ts';
import { GUIDE_SHEET_NAME } from '../messages.ts';
import type { ArchiveEntry } from './archive.ts';
import { isFilled, toCell, type Sheet } from './sheet.ts';

/** Counting these gives a lower bound on the row count without parsing the XML. */
const FILLED_ROW_END = /<\/(?:v|is)><\/c><\/row>/g;

/** read-excel-file inflates without a limit, so it only gets entries whose size was checked. */
async function packEntries(entries: ArchiveEntry[]): Promise<Buffer> {
  const archive = new ZipArchive({ store: true });
  for (const { name, content } of entries) archive.append(content, { name });
  const [content] = await Promise.all([buffer(archive), archive.finalize()]);
  return content;
}

export async function readWorkbook(entries: ArchiveEntry[]): Promise<Sheet[]> {
  const xmlEntries = entries.filter(({ name }) => /\.(xml|rels)$/.test(name));
  for (const { content } of xmlEntries) {
    const minRowCount = content.toString('latin1').match(FILLED_ROW_END)?.length ?? 0;
    assertRowCount(minRowCount - MAX_HEADER_ROW_COUNT);
  }
  const sheets = await readExcelFile(await packEntries(xmlEntries));
  return sheets
    .filter(({ sheet }) => sheet !== GUIDE_SHEET_NAME)
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ number: index + 1, cells: values.map(toCell) }))
        .filter(({ cells }) => cells.some(isFilled)),
    }));
}
