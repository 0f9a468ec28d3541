import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useLayoutSize';

/** Places buttons or fields side by side, with equal widths. Large text stacks them. */
export function Row({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useHasLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={!isStacked && styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  stack: { gap: 12 },
  cell: { flex: 1 },
});
