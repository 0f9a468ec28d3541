import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/common/Section';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { QueryView } from '../../../components/QueryView';
import { useSlotCandidates } from '../../../hooks/eligibility';
import { useMembership } from '../../../hooks/useMembership';
import type { Shift, Slot } from '../../../services/shifts';
import { formatHours } from '../../../utils/numberFormat';
import { canManageStation } from '../../../utils/permissions';
import { countVacancies } from '../shiftAppearance';
import { useAssignMember } from '../useAssignMember';
import { useSlotNameLookup } from '../useSlotNameLookup';
import { CandidateList } from './CandidateList';

function RankingRulesSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const limit = formatHours(useMembership().department.maxWeeklyHours);
  return (
    <Sheet title={t('shifts.candidates.rankingTitle')} onClose={onClose}>
      <Text>{t('shifts.candidates.eligibilityRule', { limit })}</Text>
      <Text>{t('shifts.candidates.rankingRule')}</Text>
    </Sheet>
  );
}

function SlotCandidates({ shift, slot }: { shift: Shift; slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const getSlotName = useSlotNameLookup();
  const candidatesQuery = useSlotCandidates(slot.id);
  const assignMember = useAssignMember({ shiftId: shift.id, slotId: slot.id });
  const [isExplaining, setIsExplaining] = useState(false);

  return (
    <Section
      title={t('shifts.candidates.title')}
      action={{ label: t('shifts.candidates.why'), onPress: () => setIsExplaining(true) }}
    >
      {shift.missingSkills.length > 1 && <Text variant="secondary">{getSlotName(slot.skill)}</Text>}
      <QueryView query={candidatesQuery}>
        {evaluation => <CandidateList {...evaluation} onAssign={assignMember} />}
      </QueryView>
      {isExplaining && <RankingRulesSheet onClose={() => setIsExplaining(false)} />}
    </Section>
  );
}

/** The candidates for the first vacant slot. Renders only for the station's officers. */
export function CandidateSection({ shift }: { shift: Shift }): ReactNode {
  const { member } = useMembership();
  const slot = shift.slots.find(({ isFilled }) => !isFilled);
  if (!slot || countVacancies(shift) === 0 || !canManageStation(member, shift.stationId))
    return null;
  return <SlotCandidates key={slot.id} shift={shift} slot={slot} />;
}
