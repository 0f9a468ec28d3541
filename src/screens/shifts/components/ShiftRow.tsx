import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../components/common/DateTile';
import { ListRow } from '../../../components/common/ListRow';
import { useStationNameLookup } from '../../../hooks/stations';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ShiftSummary } from '../../../services/shifts';
import { formatDayAndMonth, formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { StaffingBadge } from './ShiftBadges';

/** A dated row that opens the shift. */
export function ShiftRow({ shift }: { shift: ShiftSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const isThisMonth = shift.start.startsWith(useToday().slice(0, 7));
  const { start, end } = shift.block ?? shift;
  return (
    <ListRow
      leading={<DateTile date={shift.start} />}
      title={formatTimeRange(start, end)}
      subtitle={joinDetails(
        !isThisMonth && !shift.block && formatDayAndMonth(shift.start),
        shift.type === 'on_call' ? t('shifts.types.on_call') : shift.name,
        getStationName(shift.stationId),
      )}
      trailing={<StaffingBadge shift={shift} />}
      onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
    />
  );
}
