import { useRef, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../constants/dimensions';
import { PEN_COLORS } from '../../constants/media';
import { useAppTheme } from '../../hooks/useAppTheme';
import { getPlatform } from '../../platform';
import type { LocalFile, Stroke } from '../../platform/media';
import { enqueueUpload } from '../../services/media/uploads';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { DrawingCanvas } from './DrawingCanvas';
import { ViewerFooter } from './ViewerFrame';

type PenColor = keyof typeof PEN_COLORS;

interface DrawingEditorProps {
  photo: LocalFile;
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
  /** Receives the media key of a new photo that includes the strokes. */
  onSave(photoKey: string): void;
}

export function DrawingEditor({
  photo,
  strokes,
  setStrokes,
  onSave,
}: DrawingEditorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const canvasRef = useRef<View>(null);
  const [penColor, setPenColor] = useState<PenColor>('red');
  const [saveStatus, setSaveStatus] = useState<'saving' | 'failed'>();

  async function saveDrawing(): Promise<void> {
    const { exportDrawing, reportError } = getPlatform();
    if (!canvasRef.current) return;
    setSaveStatus('saving');
    try {
      const uri = await exportDrawing({ photoUri: photo.uri, strokes }, canvasRef.current);
      onSave(await enqueueUpload({ ...photo, uri }));
    } catch (error) {
      reportError(error);
      setSaveStatus('failed');
    }
  }

  return (
    <>
      <DrawingCanvas
        ref={canvasRef}
        photoUri={photo.uri}
        color={PEN_COLORS[penColor]}
        strokes={strokes}
        setStrokes={setStrokes}
      />
      <ViewerFooter>
        <View style={styles.tools}>
          <View role="radiogroup" aria-label={t('media.drawing.color')} style={styles.tools}>
            {(Object.keys(PEN_COLORS) as PenColor[]).map(name => (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`media.drawing.colors.${name}`)}
                aria-checked={name === penColor}
                style={[styles.pen, name === penColor && { borderColor: colors.onSurface }]}
                onPress={() => setPenColor(name)}
              >
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: PEN_COLORS[name], borderColor: colors.outline },
                  ]}
                />
              </Touchable>
            ))}
          </View>
          <IconButton
            icon="undo"
            label={t('media.drawing.undo')}
            disabled={strokes.length === 0}
            onPress={() => setStrokes(strokes.slice(0, -1))}
          />
        </View>
        {saveStatus === 'failed' && <Notice tone="error" message={t('media.outcomes.failed')} />}
        <Button
          size="large"
          label={t('common.done')}
          disabled={strokes.length === 0}
          isBusy={saveStatus === 'saving'}
          onPress={() => void saveDrawing()}
        />
      </ViewerFooter>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  pen: {
    width: TOUCH_TARGET.standard,
    height: TOUCH_TARGET.standard,
    padding: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.capsule,
  },
  swatch: { flex: 1, borderWidth: 1, borderRadius: RADIUS.capsule },
});
