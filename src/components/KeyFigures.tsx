import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText, useLayoutSize } from '../hooks/useLayoutSize';
import { Card } from './common/Card';
import { Text } from './common/Text';

interface KeyFiguresProps {
  figures: { label: string; value: string; detail?: string }[];
}

/** Summary cards: two per row on phones, and a single row on wider screens. */
export function KeyFigures({ figures }: KeyFiguresProps): ReactNode {
  const layoutSize = useLayoutSize();
  const isCompact = layoutSize === 'compact';
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, detail }) => (
        <Card
          key={label}
          role="group"
          aria-label={label}
          style={[
            styles.card,
            isCompact && styles.compactCard,
            layoutSize === 'medium' && styles.mediumCard,
            hasLargeText && styles.largeCard,
          ]}
        >
          <Text variant="secondary">{label}</Text>
          <Text variant={isCompact ? 'figure' : 'title'}>{value}</Text>
          {detail ? <Text variant="secondary">{detail}</Text> : null}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: { flexGrow: 1, flexBasis: 0, gap: 0 },
  compactCard: { flexBasis: '40%', padding: 14 },
  mediumCard: { padding: 12 },
  largeCard: { flexBasis: 260 },
});
