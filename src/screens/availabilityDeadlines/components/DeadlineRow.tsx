import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useStationNameLookup } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Deadline } from '../../../services/availabilityDeadlines';
import { formatDateRange } from '../../../utils/dateFormat';
import { countUnanswered } from '../answers';

export function DeadlineRow({ deadline }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const memberCount = deadline.respondents?.length ?? 0;
  const answerCount = memberCount - countUnanswered(deadline);
  const isComplete = answerCount === memberCount;
  return (
    <ListRow
      leading={<IconTile icon="calendar-clock-outline" />}
      title={formatDateRange(deadline.startsOn, deadline.endsOn)}
      subtitle={getStationName(deadline.stationId)}
      trailing={
        <StatusBadge
          tone={isComplete ? 'success' : 'warning'}
          icon={isComplete ? 'check' : 'timer-sand'}
          label={t('availabilityDeadlines.progress', { answerCount, memberCount })}
        />
      }
      onPress={() => navigation.navigate('AvailabilityDeadline', { deadlineId: deadline.id })}
    />
  );
}
