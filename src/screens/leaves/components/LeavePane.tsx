import type { ReactNode } from 'react';
import { QueryPane } from '../../../components/QueryPane';
import { useLeave } from '../../../hooks/leaves';
import { useMainAction } from '../../../hooks/useMainAction';
import { LeaveButtons } from './LeaveButtons';
import { LeaveDetails } from './LeaveDetails';

/** The selected leave, beside the list on a wide screen. */
export function LeavePane({ leaveId }: { leaveId: string }): ReactNode {
  const query = useLeave(leaveId);
  useMainAction(query.data?.actions.includes('approve') ?? false);
  return (
    <QueryPane query={query}>
      {leave => (
        <>
          <LeaveDetails leave={leave} />
          {leave.actions.length > 0 && <LeaveButtons leave={leave} />}
        </>
      )}
    </QueryPane>
  );
}
