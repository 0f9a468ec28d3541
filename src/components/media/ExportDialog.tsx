import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { CONTENT_TYPES } from '../../constants/media';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { LocalFile } from '../../platform/media';
import { getErrorMessage } from '../../services/errorMessage';
import { formatFileSize } from '../../utils/fileSize';
import { Button } from '../common/Button';
import { CardList } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { MeterBar } from '../common/MeterBar';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { FileActions } from './FileActions';
import { FileContent } from './FileContent';
import { ViewerFrame } from './ViewerFrame';

export type ExportState =
  | { status: 'preparing' }
  | { status: 'downloading'; loaded: number; total: number }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; file: LocalFile };

interface ExportDialogProps {
  fileName: string;
  state: ExportState;
  onRetry(): void;
  onClose(): void;
}

export function isPreviewable(file: LocalFile): boolean {
  return file.contentType === CONTENT_TYPES.pdf;
}

export function ExportDialog({ fileName, state, onRetry, onClose }: ExportDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (state.status === 'ready' && isPreviewable(state.file)) {
    return (
      <ViewerFrame title={fileName} onClose={onClose}>
        <FileContent file={state.file} />
      </ViewerFrame>
    );
  }

  const isBusy = state.status === 'preparing' || state.status === 'downloading';
  const size = state.status === 'downloading' ? formatFileSize(state.loaded) : '';
  return (
    <Sheet title={t('media.export.title')} onClose={onClose}>
      <CardList>
        <ListRow
          leading={<IconTile icon="file-export-outline" />}
          title={fileName}
          subtitle={t(`media.export.${state.status}`, { size })}
          trailing={
            isBusy && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.onSurface} />
            )
          }
        />
      </CardList>
      {state.status === 'downloading' && state.total > 0 && (
        <MeterBar segments={[{ value: state.loaded, color: 'onSurface' }]} total={state.total} />
      )}
      {state.status === 'failed' && (
        <>
          <Notice tone="error" message={getErrorMessage(state.error)} />
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </>
      )}
      {state.status === 'ready' && <FileActions file={state.file} />}
    </Sheet>
  );
}
