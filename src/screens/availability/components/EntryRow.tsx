import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { useToday } from '../../../hooks/useDepartmentTime';
import { formatEntryStatus, formatRange } from '../../../utils/availabilityFormat';
import type { AvailabilityEntry } from '../../../utils/availabilityRanges';
import { addDays } from '../../../utils/calendarDate';
import { formatDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';

interface EntryRowProps {
  entry: AvailabilityEntry;
  title?: string;
  control?: ReactNode;
  onPress?(): void;
}

export function EntryRow({
  entry,
  title = formatRange(entry),
  ...rowProps
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { available, weeklyRepeat, isPending, start } = entry;
  const startsLater = weeklyRepeat && start >= addDays(today, 7);
  return (
    <ListRow
      {...rowProps}
      leading={available ? <IconTile icon="check" tone="success" /> : <IconTile icon="close" />}
      title={title}
      subtitle={joinDetails(
        formatEntryStatus(entry),
        startsLater && t('availability.format.from', { date: formatDate(start) }),
        isPending && t('sync.pendingBadge'),
      )}
    />
  );
}
