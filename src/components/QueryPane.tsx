import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryView, type QueryViewProps } from './QueryView';

/** The selected record, which scrolls beside its list on a wide screen. */
export function QueryPane<Data>(props: QueryViewProps<Data>): ReactNode {
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
      <QueryView {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: 16, paddingBottom: 24 },
});
