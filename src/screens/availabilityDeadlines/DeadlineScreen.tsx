import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useDeadline, useRemindUnansweredMembers } from '../../hooks/availabilityDeadlines';
import { useStationNameLookup } from '../../hooks/stations';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import { formatDateRange } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { countUnanswered } from './answers';
import { DeadlineMenu } from './components/DeadlineMenu';
import { RespondentList } from './components/RespondentList';

export default function DeadlineScreen(): ReactNode {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  const query = useDeadline(useRouteParams<'AvailabilityDeadline'>().deadlineId);
  const remindMembers = useRemindUnansweredMembers();
  const title = t('availabilityDeadlines.detailTitle');

  return (
    <QueryScreen title={title} query={query}>
      {deadline => (
        <Screen
          title={title}
          subtitle={joinDetails(
            formatDateRange(deadline.startsOn, deadline.endsOn),
            getStationName(deadline.stationId),
          )}
          width="narrow"
          containsList
          headerActions={<DeadlineMenu deadline={deadline} />}
          footer={
            countUnanswered(deadline) > 0 && (
              <Button
                size="large"
                icon="bell-ring-outline"
                label={t('availabilityDeadlines.remind', { count: countUnanswered(deadline) })}
                isBusy={remindMembers.isPending}
                onPress={() => remindMembers.mutate(deadline.id)}
              />
            )
          }
        >
          <RespondentList deadline={deadline} />
        </Screen>
      )}
    </QueryScreen>
  );
}
