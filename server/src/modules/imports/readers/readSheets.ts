import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { ApiError } from '../../../http/errors.ts';
import { extractArchive, isArchive } from './archive.ts';
import { readDelimitedText, type HeaderScorer } from './delimitedText.ts';
import { readGeoJson, readKml } from './features.ts';
import type { Sheet } from './sheet.ts';
import { readWorkbook } from './workbook.ts';

function readText(content: Buffer, scoreHeader: HeaderScorer): Sheet {
  const text = legacyHookDecode(content, isUtf8(content) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) throw new Error('The content is binary');
  if (/^\s*(\{|\[\s*\{)/.test(text)) return readGeoJson(text);
  if (/^\s*</.test(text)) return readKml(text.trim());
  return readDelimitedText(text, scoreHeader);
}

/** Reads xlsx, CSV, GeoJSON, KML or KMZ. The content decides, since file names are unreliable. */
export async function readSheets(content: Buffer, scoreHeader: HeaderScorer): Promise<Sheet[]> {
  try {
    if (!isArchive(content)) return [readText(content, scoreHeader)];
    const entries = await extractArchive(content);
    const kmlEntry = entries.find(({ name }) => name.endsWith('.kml'));
    return kmlEntry ? [readText(kmlEntry.content, scoreHeader)] : await readWorkbook(entries);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const detail = `The file is not valid xlsx, CSV, GeoJSON or KML (${String(error).slice(0, 200)})`;
    throw new ApiError(400, 'import_file_unreadable', detail);
  }
}
