import { buffer } from 'node:stream/consumers';
import type { DepartmentContext } from '../../context.ts';

/** Progress is a file because other requests cannot see what the commit's transaction writes. */
type ImportFileName = 'source' | 'progress';

function getImportDirectory({ department }: DepartmentContext, importId: string): string {
  return `${department.id}/imports/${importId}`;
}

export function writeImportFile(
  context: DepartmentContext,
  importId: string,
  name: ImportFileName,
  content: Buffer,
): Promise<void> {
  const storagePath = `${getImportDirectory(context, importId)}/${name}`;
  return context.services.mediaStorage.writeFile(storagePath, content);
}

export async function readImportFile(
  context: DepartmentContext,
  importId: string,
  name: ImportFileName,
): Promise<Buffer | undefined> {
  const storagePath = `${getImportDirectory(context, importId)}/${name}`;
  const stream = await context.services.mediaStorage.openFile(storagePath);
  return stream && buffer(stream);
}

export function deleteImportFiles(context: DepartmentContext, importId: string): Promise<void> {
  return context.services.mediaStorage.deletePath(getImportDirectory(context, importId));
}
