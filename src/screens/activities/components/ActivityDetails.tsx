import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { Card, CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { TwoColumns } from '../../../components/common/TwoColumns';
import { TimeRangeHeading } from '../../../components/TimeRangeHeading';
import { useStationNameLookup } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ActivityDetail } from '../../../services/activities';
import { toCalendarDate } from '../../../utils/calendarDate';
import { formatHours } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

function ActivitySummary({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  const { start, end, notes, paidHours, isMinimumApplied } = activity;

  return (
    <>
      <TimeRangeHeading start={start} end={end} />
      <CardList>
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
      </CardList>
      {notes !== '' && (
        <Section title={t('activities.notes')}>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}

function AttendeesSection({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { start, attendees, attendeeCount } = activity;
  const unlistedCount = attendeeCount - attendees.length;

  return (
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
  );
}

export function ActivityDetails({ activity }: { activity: ActivityDetail }): ReactNode {
  return (
    <TwoColumns
      first={<ActivitySummary activity={activity} />}
      second={<AttendeesSection activity={activity} />}
    />
  );
}
