import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { DetailsText } from '../../components/common/DetailsText';
import { Text } from '../../components/common/Text';
import { useLeave } from '../../hooks/leaves';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import type { LeaveDetail } from '../../services/leaves';
import { addDays } from '../../utils/calendarDate';
import { formatDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { AffectedShifts } from './components/AffectedShifts';
import { LeaveBadge } from './components/LeaveBadge';
import { LeaveButtons } from './components/LeaveButtons';
import { formatLeaveDates, formatLeaveDuration } from './leaveText';

function LeaveDetails({ leave }: { leave: LeaveDetail }): ReactNode {
  const { t } = useTranslation();
  const { status, reason, decidedByName } = leave;
  const returnDate = formatDate(addDays(leave.endsOn, 1));
  return (
    <Screen
      title={t('leaves.leave')}
      width="narrow"
      headerActions={<LeaveBadge status={status} />}
      footer={leave.actions.length > 0 && <LeaveButtons leave={leave} />}
    >
      <View>
        <Text color="onSurfaceVariant">{leave.memberName}</Text>
        <Text variant="title">{formatLeaveDates(leave)}</Text>
        <DetailsText>
          {joinDetails(formatLeaveDuration(leave), t('leaves.returnDate', { date: returnDate }))}
        </DetailsText>
      </View>
      <CardList>
        {reason !== '' && (
          <DetailRow icon="lock-outline" label={t('leaves.privateReason')} value={reason} />
        )}
        <DetailRow
          icon="send-outline"
          label={t('leaves.requestDate')}
          value={formatDate(leave.createdAt)}
        />
        {status !== 'pending' && decidedByName !== null && (
          <DetailRow
            icon="account-outline"
            label={t(`leaves.decidedBy.${status}`)}
            value={decidedByName}
          />
        )}
      </CardList>
      <AffectedShifts leave={leave} />
    </Screen>
  );
}

export default function LeaveScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useLeave(useRouteParams<'Leave'>().leaveId);
  return (
    <QueryScreen title={t('leaves.leave')} query={query}>
      {leave => <LeaveDetails leave={leave} />}
    </QueryScreen>
  );
}
