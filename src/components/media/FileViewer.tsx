import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaMetadata, useMediaUri } from '../../hooks/media';
import { getMediaFormat } from '../../services/media/filePaths';
import { FileContent } from './FileContent';
import { FilePlaceholder } from './FilePlaceholder';
import { ViewerFrame } from './ViewerFrame';

interface MediaContentProps {
  fileKey: string;
  fileName: string;
  contentType: string;
}

function MediaContent({ fileKey, fileName, contentType }: MediaContentProps): ReactNode {
  const uri = useMediaUri(fileKey, getMediaFormat(contentType));
  if (uri.data === undefined) return <FilePlaceholder query={uri} />;
  return <FileContent file={{ uri: uri.data, name: fileName, contentType }} />;
}

interface FileViewerProps {
  fileKey: string;
  /** Defaults to the file's name. */
  title?: string;
  onClose(): void;
}

/** Shows a record's PDF or photo full screen. */
export function FileViewer({ fileKey, title, onClose }: FileViewerProps): ReactNode {
  const { t } = useTranslation();
  const metadata = useMediaMetadata(fileKey);
  return (
    <ViewerFrame title={title ?? metadata.data?.fileName ?? t('media.file')} onClose={onClose}>
      {metadata.data ? (
        <MediaContent
          fileKey={fileKey}
          fileName={metadata.data.fileName}
          contentType={metadata.data.contentType}
        />
      ) : (
        <FilePlaceholder query={metadata} />
      )}
    </ViewerFrame>
  );
}
