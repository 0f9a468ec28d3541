import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';

/** A record's statuses over its key facts. */
export function SummaryCard({
  badges,
  children,
}: {
  badges: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <View style={styles.badges}>{badges}</View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
