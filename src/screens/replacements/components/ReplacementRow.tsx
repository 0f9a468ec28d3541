import type { ReactNode } from 'react';
import { DateTile } from '../../../components/common/DateTile';
import { ListRow } from '../../../components/common/ListRow';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useStationNameLookup } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Replacement } from '../../../services/replacements';
import { formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { useOtherMonthDate } from '../../shifts/useOtherMonthDate';
import { needsAnswer } from '../replacementStage';
import { formatParticipants } from '../replacementText';
import { DeadlineBadge, StageBadge } from './ReplacementBadges';

interface ReplacementRowProps {
  replacement: Replacement;
  /** Defaults to opening the request's screen. */
  onPress?(): void;
}

export function ReplacementRow({ replacement, onPress }: ReplacementRowProps): ReactNode {
  const navigation = useAppNavigation();
  const getStationName = useStationNameLookup();
  const getSkillName = useSkillNameLookup();
  const { id, start, end, stationId, assignmentId, skill } = replacement;
  const slotName = assignmentId === null && skill && getSkillName(skill);
  const date = useOtherMonthDate(replacement);
  return (
    <ListRow
      leading={<DateTile date={start} />}
      title={formatTimeRange(start, end)}
      subtitle={joinDetails(
        date,
        formatParticipants(replacement),
        slotName,
        getStationName(stationId),
      )}
      trailing={
        needsAnswer(replacement) ? (
          <DeadlineBadge deadline={replacement.deadline} length="short" />
        ) : (
          <StageBadge replacement={replacement} />
        )
      }
      onPress={onPress ?? (() => navigation.navigate('Replacement', { replacementId: id }))}
    />
  );
}
