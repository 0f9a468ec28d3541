import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTENT_TYPES } from '../../constants/media';
import { useMediaUri } from '../../hooks/media';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import type { Stroke } from '../../platform/media';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { DrawingEditor } from './DrawingEditor';
import { FileContent } from './FileContent';
import { FilePlaceholder } from './FilePlaceholder';
import { ViewerFrame } from './ViewerFrame';

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex: number;
  onChange?(photoKeys: string[]): void;
  onClose(): void;
}

export function PhotoViewer({
  photoKeys,
  initialIndex,
  onChange,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const [isDrawing, setIsDrawing] = useState(false);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const photoKey = photoKeys[index] ?? '';
  const photo = useMediaUri(photoKey, 'photo');

  function removePhoto(): void {
    onClose();
    onChange?.(photoKeys.filter(key => key !== photoKey));
  }

  function closeEditor(): void {
    setIsDrawing(false);
    setStrokes([]);
  }

  async function cancelDrawing(): Promise<void> {
    if (strokes.length === 0 || (await confirmDiscard())) closeEditor();
  }

  function replacePhoto(newKey: string): void {
    onChange?.(photoKeys.map(key => (key === photoKey ? newKey : key)));
    closeEditor();
  }

  function renderContent(): ReactNode {
    if (photo.data === undefined) return <FilePlaceholder query={photo} />;
    const file = {
      uri: photo.data,
      name: `photo-${index + 1}.jpg`,
      contentType: CONTENT_TYPES.jpeg,
    };
    if (isDrawing) {
      return (
        <DrawingEditor
          photo={file}
          strokes={strokes}
          setStrokes={setStrokes}
          onSave={replacePhoto}
        />
      );
    }
    const editActions = onChange && (
      <Row>
        <Button
          variant="outlined"
          icon="draw"
          label={t('media.drawing.open')}
          onPress={() => setIsDrawing(true)}
        />
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('media.remove')}
          onPress={removePhoto}
        />
      </Row>
    );
    return <FileContent key={photoKey} file={file} actions={editActions} />;
  }

  return (
    <ViewerFrame
      title={
        isDrawing
          ? t('media.drawing.title')
          : t('media.photoNumber', { number: index + 1, total: photoKeys.length })
      }
      onClose={isDrawing ? () => void cancelDrawing() : onClose}
      headerActions={
        photoKeys.length > 1 &&
        !isDrawing && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('media.previousPhoto')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('media.nextPhoto')}
              disabled={index === photoKeys.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )
      }
    >
      {renderContent()}
    </ViewerFrame>
  );
}
