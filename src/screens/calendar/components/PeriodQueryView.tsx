import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import type { CalendarDays } from '../useCalendarDays';
import type { CalendarState } from '../useCalendarState';

export interface PeriodViewProps extends CalendarDays {
  calendar: CalendarState;
  /** Undefined for a member who cannot add shifts. */
  onAdd: (() => void) | undefined;
}

function EmptyPeriod({ calendar: { view, filter, setFilter }, onAdd }: PeriodViewProps): ReactNode {
  const { t } = useTranslation();
  if (filter) {
    return (
      <EmptyState
        icon="calendar-filter-outline"
        title={t(`shifts.calendar.noMatchTitle.${filter}`)}
        message={t('shifts.calendar.noMatchMessage')}
        secondaryAction={{
          label: t('shifts.calendar.showAll'),
          onPress: () => setFilter(undefined),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`shifts.calendar.emptyTitle.${view}`)}
      message={t(onAdd ? 'shifts.calendar.emptyOfficerMessage' : 'shifts.calendar.emptyMessage')}
      action={onAdd && { label: t('shifts.calendar.addFirst'), onPress: onAdd }}
    />
  );
}

/** Renders `children` once the period has loaded and has something to show. */
export function PeriodQueryView({
  children,
  ...props
}: PeriodViewProps & { children?: ReactNode }): ReactNode {
  return (
    <QueryView query={props.query} skeleton={<ListSkeleton rowCount={2} />}>
      {() => (props.isEmpty ? <EmptyPeriod {...props} /> : children)}
    </QueryView>
  );
}
