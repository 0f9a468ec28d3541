import { useState, type Dispatch, type ReactNode, type Ref, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { getPlatform } from '../../platform';
import type { Size, Stroke } from '../../platform/media';

/** In screen points. */
const PEN_WIDTH = 5;

interface DrawingCanvasProps {
  /** Receives the view that holds exactly the photo and its strokes. */
  ref: Ref<View>;
  photoUri: string;
  color: string;
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
}

function extendLastStroke(strokes: Stroke[], point: string): Stroke[] {
  return strokes.map((stroke, index) =>
    index === strokes.length - 1 ? { ...stroke, path: `${stroke.path}L${point}` } : stroke,
  );
}

export function DrawingCanvas({
  ref,
  photoUri,
  color,
  strokes,
  setStrokes,
}: DrawingCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { PhotoView } = getPlatform();
  const [area, setArea] = useState<Size>({ width: 1, height: 1 });
  const [loadedSize, setLoadedSize] = useState<Size>();
  const photo = loadedSize ?? area;
  const scale = Math.min(area.width / photo.width, area.height / photo.height);
  const formatPoint = (x: number, y: number): string =>
    `${Math.round(x / scale)} ${Math.round(y / scale)}`;

  const pan = Gesture.Pan()
    .withTestId('drawing')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x, y }) => {
      // A canvas skips a segment of length zero, so a tap would leave no dot.
      const stroke = { path: `M${formatPoint(x, y)}h0.1`, color, width: PEN_WIDTH / scale };
      setStrokes(current => [...current, stroke]);
    })
    .onUpdate(({ x, y }) => setStrokes(current => extendLastStroke(current, formatPoint(x, y))));

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <GestureDetector gesture={pan}>
        <View accessible role="img" aria-label={t('media.drawing.canvas')} collapsable={false}>
          <View
            ref={ref}
            collapsable={false}
            style={{ width: photo.width * scale, height: photo.height * scale }}
          >
            <PhotoView
              uri={photoUri}
              fit="contain"
              onLoad={size => setLoadedSize(current => current ?? size)}
            />
            <Svg viewBox={`0 0 ${photo.width} ${photo.height}`} style={StyleSheet.absoluteFill}>
              {strokes.map((stroke, index) => (
                <Path
                  key={index}
                  d={stroke.path}
                  fill="none"
                  stroke={stroke.color}
                  strokeWidth={stroke.width}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              ))}
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
