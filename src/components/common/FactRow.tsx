import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useHasLargeText } from '../../hooks/useLayoutSize';
import { Text } from './Text';

export interface Fact {
  label: string;
  value: string;
  color?: ColorName;
}

/** Labelled values, two per line, or one with large text. `false` entries are skipped. */
export function FactRow({ facts }: { facts: (Fact | false)[] }): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.facts}>
      {facts
        .filter(fact => fact !== false)
        .map(({ label, value, color }) => (
          <View key={label} style={hasLargeText ? styles.fullWidth : styles.halfWidth}>
            <Text variant="secondary">{label}</Text>
            <Text variant="bodyStrong" color={color}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
  halfWidth: { flexBasis: '45%', flexGrow: 1 },
  fullWidth: { width: '100%' },
});
