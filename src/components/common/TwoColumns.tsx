import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideEnough } from '../../hooks/useLayoutSize';

/** Side by side on tablets and desktops; `first` above `second` on phones and small tablets. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useIsWideEnough('twoColumns');
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={[styles.stack, isWide && styles.column]}>{first}</View>
      <View style={[styles.stack, isWide && styles.column]}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 20 },
  column: { flex: 1 },
});
