import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryView } from '../../../components/QueryView';
import { useLeave } from '../../../hooks/leaves';
import { useMainAction } from '../../../hooks/useMainAction';
import { LeaveButtons } from './LeaveButtons';
import { LeaveDetails } from './LeaveDetails';

/** The selected leave, beside the list on a wide screen. */
export function LeavePane({ leaveId }: { leaveId: string }): ReactNode {
  const query = useLeave(leaveId);
  useMainAction(query.data?.actions.includes('approve') ?? false);
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
      <QueryView query={query}>
        {leave => (
          <>
            <LeaveDetails leave={leave} />
            {leave.actions.length > 0 && <LeaveButtons leave={leave} />}
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: 16, paddingBottom: 24 },
});
