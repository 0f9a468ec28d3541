import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTENT_TYPES } from '../../constants/media';
import { getPlatform } from '../../platform';
import type { LocalFile } from '../../platform/media';
import { EmptyState } from '../EmptyState';
import { FileActions } from './FileActions';
import { ViewerFooter, ViewerMessage } from './ViewerFrame';
import { ZoomView } from './ZoomView';

function PdfContent({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const { PdfView } = getPlatform();
  const [hasFailed, setHasFailed] = useState(false);
  const showFailure = useCallback(() => setHasFailed(true), []);
  if (!hasFailed) return <PdfView uri={uri} onError={showFailure} />;
  return (
    <ViewerMessage>
      <EmptyState
        icon="file-alert-outline"
        title={t('media.previewFailed')}
        message={t('media.previewFailedHint')}
      />
    </ViewerMessage>
  );
}

/** A photo or a PDF inside a ViewerFrame, over its `actions`. */
export function FileContent({
  file,
  actions = <FileActions file={file} />,
}: {
  file: LocalFile;
  actions?: ReactNode;
}): ReactNode {
  const { PhotoView } = getPlatform();
  return (
    <>
      {file.contentType === CONTENT_TYPES.pdf ? (
        <PdfContent key={file.uri} uri={file.uri} />
      ) : (
        <ZoomView>
          <PhotoView uri={file.uri} fit="contain" />
        </ZoomView>
      )}
      <ViewerFooter>{actions}</ViewerFooter>
    </>
  );
}
