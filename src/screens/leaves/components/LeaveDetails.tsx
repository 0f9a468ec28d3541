import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { DetailsText } from '../../../components/common/DetailsText';
import { Text } from '../../../components/common/Text';
import type { LeaveDetail } from '../../../services/leaves';
import { addDays } from '../../../utils/calendarDate';
import { formatDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { formatLeaveDates, formatLeaveDuration } from '../leaveText';
import { AffectedShifts } from './AffectedShifts';

export function LeaveDetails({ leave }: { leave: LeaveDetail }): ReactNode {
  const { t } = useTranslation();
  const { status, reason, decidedByName } = leave;
  const returnDate = formatDate(addDays(leave.endsOn, 1));
  return (
    <>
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
    </>
  );
}
