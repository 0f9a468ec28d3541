import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { LocalFile } from '../../media';
import { ignoreCancellation } from './filePicker';
import { convertUriToPath, fileStorage, SHARED_DIRECTORY } from './fileStorage';

const { fs } = BlobUtil;

/** Copies `file` under its display name, which the receiving app shows, and returns the URI. */
async function createNamedCopy({ uri, name }: LocalFile): Promise<string> {
  const fileName = name.replace(/[/\\:*?"<>|%#]/g, '-');
  await fileStorage.deleteSharedCopy();
  await fs.mkdir(SHARED_DIRECTORY);
  await fs.cp(convertUriToPath(uri), `${SHARED_DIRECTORY}/${fileName}`);
  return `file://${SHARED_DIRECTORY}/${encodeURIComponent(fileName)}`;
}

export async function saveFile(file: LocalFile): Promise<boolean> {
  const [result] = await saveDocuments({
    sourceUris: [await createNamedCopy(file)],
    fileName: file.name,
    mimeType: file.contentType,
    copy: true,
  }).catch(ignoreCancellation);
  if (result?.error) throw new Error(`saveDocuments failed: ${result.error}`);
  return result !== undefined;
}

export async function shareFile(file: LocalFile): Promise<void> {
  await Share.open({
    url: await createNamedCopy(file),
    type: file.contentType,
    failOnCancel: false,
  });
}
