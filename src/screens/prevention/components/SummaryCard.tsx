import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';

interface SummaryCardProps {
  badges: ReactNode;
  /** `false` entries are skipped. */
  facts: ({ label: string; value: string } | false)[];
}

/** A record's statuses over its key facts, two per row. */
export function SummaryCard({ badges, facts }: SummaryCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.badges}>{badges}</View>
      <View style={styles.facts}>
        {facts
          .filter(fact => fact !== false)
          .map(({ label, value }) => (
            <View key={label} style={styles.fact}>
              <Text variant="secondary">{label}</Text>
              <Text variant="bodyStrong">{value}</Text>
            </View>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
  fact: { flexBasis: '45%', flexGrow: 1 },
});
