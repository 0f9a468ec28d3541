import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Size } from '../../platform/media';
import { IconButton } from '../common/IconButton';

const MAX_ZOOM = 4;
const ZOOM_STEP = 2;

function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(1, zoom));
}

/** Keeps the same point of its content at the centre when the content is resized. */
function CenteredScrollView({
  viewportLength,
  ...props
}: ScrollViewProps & { viewportLength: number }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const previous = useRef({ offset: 0, length: 0 });
  const axis = props.horizontal ? 'x' : 'y';

  function restoreCenter(length: number): void {
    const { offset, length: previousLength } = previous.current;
    previous.current.length = length;
    if (previousLength === 0) return;
    const center = Math.min(offset + viewportLength / 2, offset + previousLength / 2);
    const newOffset = (center * length) / previousLength - viewportLength / 2;
    scrollRef.current?.scrollTo({ [axis]: Math.max(0, newOffset), animated: false });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      nestedScrollEnabled
      scrollEventThrottle={16}
      contentContainerStyle={styles.scrollContent}
      onScroll={({ nativeEvent }) => {
        previous.current.offset = nativeEvent.contentOffset[axis];
      }}
    >
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          restoreCenter(props.horizontal ? layout.width : layout.height)
        }
      >
        {props.children}
      </View>
    </ScrollView>
  );
}

interface ZoomViewProps {
  /** Set for content with its own height. Without it, the content fills the view. */
  maxContentWidth?: number;
  children: ReactNode;
}

/** Enlarges its content by a pinch or with buttons, and scrolls in both directions. */
export function ZoomView({ maxContentWidth, children }: ZoomViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => setZoom(current => clampZoom(current * scaleChange))),
    [],
  );
  const contentSize = maxContentWidth
    ? { width: Math.min(width, maxContentWidth) * zoom }
    : { width: width * zoom, height: height * zoom };

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <CenteredScrollView viewportLength={height}>
          <CenteredScrollView horizontal viewportLength={width}>
            <View style={contentSize}>{children}</View>
          </CenteredScrollView>
        </CenteredScrollView>
        <View style={[styles.buttons, { backgroundColor: colors.surfaceVariant }]}>
          <IconButton
            icon="magnify-minus-outline"
            label={t('media.zoomOut')}
            disabled={zoom === 1}
            onPress={() => setZoom(clampZoom(zoom / ZOOM_STEP))}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t('media.zoomIn')}
            disabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(clampZoom(zoom * ZOOM_STEP))}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  buttons: {
    position: 'absolute',
    right: 16,
    bottom: 8,
    flexDirection: 'row',
    borderRadius: RADIUS.capsule,
  },
});
