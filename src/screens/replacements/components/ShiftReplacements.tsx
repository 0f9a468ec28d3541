import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { useClaimSlot, useShiftReplacements } from '../../../hooks/replacements';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Vacancy } from '../../../services/replacements';
import { confirmAction } from '../../../store/confirmationStore';
import { toCalendarDate } from '../../../utils/calendarDate';
import { formatDay, formatTimeRange } from '../../../utils/dateFormat';
import { hasStarted } from '../../../utils/localRange';
import { omitRepeatedVacancies } from '../vacancies';
import { ReplacementRow } from './ReplacementRow';

function ClaimRow({ vacancy }: { vacancy: Vacancy }): ReactNode {
  const { t } = useTranslation();
  const getSkillName = useSkillNameLookup();
  const claimSlot = useClaimSlot();
  const { slotId, skill, start, end } = vacancy;
  const times = formatTimeRange(start, end);

  async function confirmClaim(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('replacements.claim.confirmTitle'),
      message: t('replacements.claim.confirmMessage', { day: formatDay(start), times }),
      confirmLabel: t('replacements.claim.confirm'),
    });
    if (isConfirmed) claimSlot.mutate(slotId);
  }

  return (
    <ListRow
      leading={<IconTile icon="hand-back-right-outline" tone="info" />}
      title={skill ? getSkillName(skill) : t('replacements.vacantSlot')}
      subtitle={times}
      control={
        <Button
          variant="outlined"
          size="small"
          label={t('replacements.actions.claim')}
          isBusy={claimSlot.isPending}
          onPress={() => void confirmClaim()}
        />
      }
    />
  );
}

/** Renders only when the member's availability is all that keeps them from claiming a slot. */
function AvailabilityNotice({ vacancies }: { vacancies: Vacancy[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useDepartmentNow();
  const vacancy = vacancies.find(
    ({ ownExclusionReasons: reasons }) => reasons.length === 1 && reasons[0] === 'unavailable',
  );
  if (!vacancy || hasStarted(vacancy, now)) return null;

  return (
    <Notice
      tone="neutral"
      icon="hand-back-right-outline"
      message={t('replacements.claim.unavailable')}
      action={{
        label: t('availability.title'),
        onPress: () => navigation.push('Availability', { date: toCalendarDate(vacancy.start) }),
      }}
    />
  );
}

/** The shift's active requests, and the vacant slots that the member can claim. */
export function ShiftReplacements({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const { requests = [], vacancies = [] } = useShiftReplacements(shiftId).data ?? {};
  const claimableVacancies = omitRepeatedVacancies(
    vacancies.filter(({ isClaimable }) => isClaimable),
  );
  return (
    <>
      {claimableVacancies.length === 0 && <AvailabilityNotice vacancies={vacancies} />}
      {claimableVacancies.length > 0 && (
        <Section title={t('replacements.claim.title')}>
          <CardList>
            {claimableVacancies.map(vacancy => (
              <ClaimRow key={vacancy.slotId} vacancy={vacancy} />
            ))}
          </CardList>
        </Section>
      )}
      {requests.length > 0 && (
        <Section title={t('replacements.shiftRequests')}>
          <CardList>
            {requests.map(request => (
              <ReplacementRow key={request.id} replacement={request} />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}
