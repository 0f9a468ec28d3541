import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 56;

interface SwipeAreaProps {
  /** 1 for a swipe to the left, which reveals the next period; -1 for the opposite. */
  onSwipe(periodCount: number): void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const gesture = Gesture.Pan()
    .withTestId('period-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX, pointerType }, isSuccessful) => {
      const isSwipe =
        pointerType !== PointerType.MOUSE && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isSuccessful && isSwipe) onSwipe(-Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.stack}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 16 },
});
