import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeave } from '../../hooks/leaves';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import { LeaveBadge } from './components/LeaveBadge';
import { LeaveButtons } from './components/LeaveButtons';
import { LeaveDetails } from './components/LeaveDetails';

export default function LeaveScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useLeave(useRouteParams<'Leave'>().leaveId);
  return (
    <QueryScreen title={t('leaves.leave')} query={query}>
      {leave => (
        <Screen
          title={t('leaves.leave')}
          width="narrow"
          headerActions={<LeaveBadge status={leave.status} />}
          footer={leave.actions.length > 0 && <LeaveButtons leave={leave} />}
        >
          <LeaveDetails leave={leave} />
        </Screen>
      )}
    </QueryScreen>
  );
}
