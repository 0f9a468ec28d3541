import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { formatDay } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';
import { countVacancies } from '../../shifts/shiftAppearance';
import { TrainingSessionRow } from '../../training/components/TrainingSessionRow';
import {
  arePropsDeepEqual,
  getAvailabilityColor,
  MAX_LISTED_SHIFT_COUNT,
  type CalendarDay,
} from '../calendarDay';
import { CalendarShiftRow } from './CalendarShiftRow';
import { OverflowHint } from './OverflowHint';

export const DaySection = memo(function DaySection({ day }: { day: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const { date, shifts, sessions, availability } = day;
  const count = countVacancies(...shifts);
  const vacancies = count > 0 ? t('shifts.vacancyCount', { count }) : undefined;

  return (
    <Section
      title={capitalizeFirstLetter(formatDay(date))}
      detail={availability?.label ?? vacancies}
      detailColor={getAvailabilityColor(day)}
    >
      {shifts.length + sessions.length === 0 ? (
        <Card>
          <Text variant="secondary">{t('shifts.calendar.emptyDay')}</Text>
        </Card>
      ) : (
        <CardList>
          {shifts.slice(0, MAX_LISTED_SHIFT_COUNT).map(shift => (
            <CalendarShiftRow key={shift.id} shift={shift} />
          ))}
          {sessions.map(session => (
            <TrainingSessionRow key={session.id} session={session} />
          ))}
        </CardList>
      )}
      <OverflowHint day={day} />
    </Section>
  );
}, arePropsDeepEqual);
