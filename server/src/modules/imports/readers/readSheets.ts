import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { ApiError } from '../../../http/errors.ts';
import { extractArchive, isArchive } from './archive.ts';
import { readDelimitedText, type HeaderScorer } from './delimitedText.ts';
import type { Sheet } from './sheet.ts';

async function readText(content: Buffer, scoreHeader: HeaderScorer): Promise<Sheet> {
  const text = legacyHookDecode(content, isUtf8(content) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) throw new Error('The content is binary');
  const opening = /^\s*(<|\{|\[\s*\{)/.exec(text)?.[1];
  if (!opening) return readDelimitedText(text, scoreHeader);
  const { readGeoJson, readKml } = await import('./features.ts');
  return opening === '<' ? readKml(text.trim()) : readGeoJson(text);
}

/**
 * Reads xlsx, CSV, GeoJSON, KML or KMZ. The content decides, since file names are unreliable.
 * The XML and workbook libraries load on demand, which shortens the start of the process.
 */
export async function readSheets(content: Buffer, scoreHeader: HeaderScorer): Promise<Sheet[]> {
  try {
    if (!isArchive(content)) return [await readText(content, scoreHeader)];
    const entries = await extractArchive(content);
    const kmlEntry = entries.find(({ name }) => name.endsWith('.kml'));
    if (kmlEntry) return [await readText(kmlEntry.content, scoreHeader)];
    const { readWorkbook } = await import('./workbook.ts');
    return await readWorkbook(entries);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const detail = `The file is not valid xlsx, CSV, GeoJSON or KML (${String(error).slice(0, 200)})`;
    throw new ApiError(400, 'import_file_unreadable', detail);
  }
}
