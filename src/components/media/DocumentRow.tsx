import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaMetadata, useUploadProgress } from '../../hooks/media';
import { getMediaFormat } from '../../services/media/filePaths';
import { formatFileSize } from '../../utils/fileSize';
import { formatPercentage } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { FileViewer } from './FileViewer';
import { PhotoThumbnail } from './PhotoThumbnail';

interface DocumentRowProps {
  fileKey: string;
  /** Defaults to the file's name. */
  title?: string;
  onRemove?(): void;
}

export function DocumentRow({ fileKey, title, onRemove }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: file, error } = useMediaMetadata(fileKey);
  const uploadProgress = useUploadProgress(fileKey);
  const format = file && getMediaFormat(file.contentType);
  const name = title ?? file?.fileName ?? t('media.file');
  const subtitle = format
    ? joinDetails(
        t(`media.formats.${format}`),
        file.byteCount !== undefined && formatFileSize(file.byteCount),
        uploadProgress !== undefined &&
          (uploadProgress > 0 ? formatPercentage(uploadProgress) : t('media.uploadPending')),
      )
    : t(error ? 'media.fileUnavailable' : 'common.loading');

  return (
    <>
      <ListRow
        leading={
          format === 'photo' ? (
            <PhotoThumbnail photoKey={fileKey} size={40} />
          ) : (
            <IconTile icon={format ? 'file-document-outline' : 'file-question-outline'} />
          )
        }
        title={name}
        subtitle={subtitle}
        control={
          onRemove && (
            <IconButton
              icon="trash-can-outline"
              color="onSurfaceVariant"
              label={t('media.removeFile', { name })}
              onPress={onRemove}
            />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FileViewer fileKey={fileKey} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
