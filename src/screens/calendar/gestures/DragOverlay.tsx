import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { ShiftPillPreview } from '../components/ShiftPill';
import type { DragController } from './dragController';

/** Outlines the day under the pointer, and draws the dragged shift above the finger. */
export function DragOverlay({ controller }: { controller: DragController }): ReactNode {
  const { colors } = useAppTheme();
  const { shift, target, overlayOrigin } = useStore(controller.store);
  return (
    <View
      ref={controller.overlayRef}
      aria-hidden
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {shift && overlayOrigin && (
        <View style={[StyleSheet.absoluteFill, { left: -overlayOrigin.x, top: -overlayOrigin.y }]}>
          {target && (
            <View
              style={[
                styles.target,
                { left: target.x, top: target.y, width: target.width, height: target.height },
                { borderColor: colors.info },
              ]}
            />
          )}
          <Animated.View
            style={[
              styles.preview,
              { boxShadow: `0 4px 12px ${colors.backdrop}` },
              { transform: controller.pointerPosition.getTranslateTransform() },
            ]}
          >
            <ShiftPillPreview shift={shift} />
          </Animated.View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  target: { position: 'absolute', borderWidth: 2, borderStyle: 'dashed', borderRadius: 8 },
  preview: { position: 'absolute', top: -44, left: -64, width: 128, borderRadius: 7 },
});
