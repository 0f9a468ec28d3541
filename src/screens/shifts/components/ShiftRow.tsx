import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../components/common/DateTile';
import { ListRow } from '../../../components/common/ListRow';
import { useStationNameLookup } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ShiftSummary } from '../../../services/shifts';
import { formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { useOtherMonthDate } from '../useOtherMonthDate';
import { StaffingBadge } from './ShiftBadges';

/** A dated row that opens the shift. */
export function ShiftRow({ shift }: { shift: ShiftSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const { start, end } = shift.block ?? shift;
  const date = useOtherMonthDate({ start, end });
  return (
    <ListRow
      leading={<DateTile date={shift.start} />}
      title={formatTimeRange(start, end)}
      subtitle={joinDetails(
        date,
        shift.type === 'on_call' ? t('shifts.types.on_call') : shift.name,
        getStationName(shift.stationId),
      )}
      trailing={<StaffingBadge shift={shift} />}
      onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
    />
  );
}
