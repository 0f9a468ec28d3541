import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { QueryView } from '../../../components/QueryView';
import { useMemberHours } from '../../../hooks/assignments';
import { useAppNavigation } from '../../../navigation/hooks';
import type { MemberHours } from '../../../services/assignments';
import { formatMonthName } from '../../../utils/dateFormat';
import { formatHours, formatPercentage } from '../../../utils/numberFormat';
import { formatHoursBreakdown, HoursSummary } from './HoursSummary';

interface OtherHours {
  category: 'incidentHours' | 'trainingHours' | 'otherActivityHours';
  month: number;
  year: number;
}

function listOtherHours({ month, year, trainingHours }: MemberHours): OtherHours[] {
  return [
    { category: 'incidentHours', month: month.incidentHours, year: year.incidentHours },
    { category: 'trainingHours', ...trainingHours },
    {
      category: 'otherActivityHours',
      month: month.otherActivityHours,
      year: year.otherActivityHours,
    },
  ];
}

/** For viewers who may read the member's private records. */
export function MemberHoursSection({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hoursQuery = useMemberHours(memberId);
  return (
    <Section
      title={t('shifts.hours.title')}
      action={{
        label: t('timesheets.timesheet'),
        onPress: () => navigation.navigate('MemberTimesheet', { memberId }),
      }}
    >
      <QueryView query={hoursQuery}>
        {hours => (
          <CardList>
            <HoursSummary
              title={t('shifts.hours.month', { month: formatMonthName(hours.month.from) })}
              totals={hours.month}
            />
            {(['week', 'year'] as const).map(period => (
              <ListRow
                key={period}
                title={t(`shifts.hours.${period}`)}
                subtitle={formatHoursBreakdown(hours[period])}
                trailing={<Text variant="heading">{formatHours(hours[period].hoursWorked)}</Text>}
              />
            ))}
            {listOtherHours(hours).map(({ category, month, year }) => (
              <ListRow
                key={category}
                title={t(`timesheets.categories.${category}`)}
                subtitle={t('activities.yearAndMonth', {
                  hours: formatHours(month),
                  month: formatMonthName(hours.month.from),
                })}
                trailing={<Text variant="heading">{formatHours(year)}</Text>}
              />
            ))}
            <ListRow
              title={t('shifts.hours.attendance')}
              subtitle={t('shifts.hours.absenceCount', { count: hours.year.absentCount })}
              trailing={
                <Text variant="heading">
                  {hours.year.attendanceRate === null
                    ? '—'
                    : formatPercentage(hours.year.attendanceRate)}
                </Text>
              }
            />
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}
