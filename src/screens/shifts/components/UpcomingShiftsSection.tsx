import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useUpcomingShifts } from '../../../hooks/shifts';
import { ShiftRow } from './ShiftRow';

export function UpcomingShiftsSection({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const shiftsQuery = useUpcomingShifts(memberId);
  const count = shiftsQuery.data?.totalCount;
  return (
    <Section
      title={t('shifts.upcoming.title')}
      detail={count ? t('shifts.calendar.shiftCount', { count }) : undefined}
    >
      <QueryView query={shiftsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => (
          <CardList>
            {items.map(shift => (
              <ShiftRow key={shift.id} shift={shift} />
            ))}
            {items.length === 0 && (
              <ListRow
                leading={<IconTile icon="calendar-blank-outline" />}
                title={t('shifts.upcoming.empty')}
              />
            )}
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}
