import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { useShift } from '../../hooks/shifts';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import type { Shift } from '../../services/shifts';
import { formatDayAndMonth } from '../../utils/dateFormat';
import { canManageStation } from '../../utils/permissions';
import { joinDetails } from '../../utils/text';
import { ShiftReplacements } from '../replacements/components/ShiftReplacements';
import { ShiftRequestButtons } from '../replacements/components/ShiftRequestButtons';
import { useRequestTargets } from '../replacements/useRequestTargets';
import { ShiftSwaps } from '../swaps/components/ShiftSwaps';
import { CandidateSection } from './components/CandidateSection';
import { CrewList } from './components/CrewList';
import { PublishButton } from './components/PublishButton';
import { ShiftStatusBadge } from './components/ShiftBadges';
import { ShiftHeading } from './components/ShiftHeading';
import { ShiftMenu } from './components/ShiftMenu';

function ShiftDetail({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const isManager = canManageStation(useMembership().member, shift.stationId);
  const { status, filledCount, slotCount } = shift;
  const isCancelled = status === 'cancelled';
  const requestTargets = useRequestTargets(shift);

  return (
    <Screen
      title={t(shift.type === 'on_call' ? 'shifts.onCallTitle' : 'shifts.title')}
      subtitle={shift.name ?? undefined}
      width="narrow"
      headerActions={
        <>
          <ShiftStatusBadge status={status} />
          {isManager && !isCancelled && <ShiftMenu shift={shift} />}
        </>
      }
      footer={
        status === 'planned'
          ? isManager && <PublishButton shift={shift} />
          : requestTargets.length > 0 && <ShiftRequestButtons targets={requestTargets} />
      }
    >
      <ShiftHeading shift={shift} />
      {status === 'planned' && <Notice tone="info" message={t('shifts.draftNotice')} />}
      <Section
        title={joinDetails(
          shift.teamName ?? t('shifts.crew.title'),
          shift.block && formatDayAndMonth(shift.start),
        )}
        detail={
          isCancelled ? undefined : t('shifts.crew.filled', { count: filledCount, slotCount })
        }
      >
        <CrewList shift={shift} />
      </Section>
      <ShiftSwaps shift={shift} />
      <ShiftReplacements shiftId={shift.id} />
      <CandidateSection shift={shift} />
    </Screen>
  );
}

export default function ShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const shiftQuery = useShift(useRouteParams<'Shift'>().shiftId);
  return (
    <QueryScreen title={t('shifts.title')} query={shiftQuery}>
      {shift => <ShiftDetail shift={shift} />}
    </QueryScreen>
  );
}
