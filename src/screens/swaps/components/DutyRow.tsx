import type { ReactNode } from 'react';
import { DateTile } from '../../../components/common/DateTile';
import { ListRow } from '../../../components/common/ListRow';
import type { Duty } from '../../../services/swaps';
import { formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { useDutyDetails } from '../../shifts/useDutyDetails';
import { useOtherMonthDate } from '../../shifts/useOtherMonthDate';

export function DutyRow({ duty, onPress }: { duty: Duty; onPress?(): void }): ReactNode {
  const details = joinDetails(useOtherMonthDate(duty), useDutyDetails(duty));
  return (
    <ListRow
      leading={<DateTile date={duty.start} />}
      title={formatTimeRange(duty.start, duty.end)}
      subtitle={details}
      onPress={onPress}
    />
  );
}
