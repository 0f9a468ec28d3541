import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useStationNameLookup } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ActivityDetail } from '../../../services/activities';
import { toCalendarDate } from '../../../utils/calendarDate';
import { formatDate, formatTimeRange } from '../../../utils/dateFormat';
import { formatHours } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

export function ActivityDetails({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const { start, end, notes, paidHours, isMinimumApplied, attendees, attendeeCount } = activity;
  const unlistedCount = attendeeCount - attendees.length;

  return (
    <>
      <CardList>
        <DetailRow
          icon="clock-outline"
          label={formatDate(start)}
          value={formatTimeRange(start, end)}
        />
        <DetailRow
          icon="clock-check-outline"
          label={t('activities.paidHours')}
          value={joinDetails(
            formatHours(paidHours),
            isMinimumApplied && t('activities.minimumApplied'),
          )}
        />
        <DetailRow
          icon="fire-station"
          label={t('common.station')}
          value={getStationName(activity.stationId)}
        />
        {notes !== '' && (
          <DetailRow icon="note-text-outline" label={t('activities.notes')} value={notes} />
        )}
      </CardList>
      <Section title={t('activities.attendees')} detail={String(attendeeCount)}>
        {attendees.length > 0 && (
          <CardList>
            {attendees.map(({ id, displayName, photoKey, hours, isDuringShift }) => (
              <ListRow
                key={id}
                leading={<Avatar name={displayName} photoKey={photoKey} />}
                title={displayName}
                subtitle={isDuringShift ? t('activities.duringShift') : undefined}
                trailing={<Text variant="bodyStrong">{formatHours(hours)}</Text>}
                onPress={() =>
                  navigation.navigate('MemberTimesheet', {
                    memberId: id,
                    date: toCalendarDate(start),
                  })
                }
              />
            ))}
          </CardList>
        )}
        {attendees.some(attendee => attendee.isDuringShift) && (
          <Text variant="secondary">{t('activities.duringShiftHint')}</Text>
        )}
        {unlistedCount > 0 && (
          <Text variant="secondary">{t('activities.unlistedCount', { count: unlistedCount })}</Text>
        )}
      </Section>
    </>
  );
}
