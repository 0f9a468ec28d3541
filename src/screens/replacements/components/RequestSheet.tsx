import { lazy, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import { Field } from '../../../components/forms/Field';
import { LazyBoundary } from '../../../components/LazyBoundary';
import { useShiftReplacements } from '../../../hooks/replacements';
import { useMembership } from '../../../hooks/useMembership';
import type { Assignment } from '../../../services/assignments';
import { useSlotNameLookup } from '../../shifts/useSlotNameLookup';
import { useUnofferedVacancies, type RequestTarget } from '../useRequestTargets';
import { omitRepeatedVacancies } from '../vacancies';

/** Keeps the form libraries out of the browser's first load. */
const RequestForm = lazy(() => import('./RequestForm'));

type RequestSheetProps = RequestTarget & { onClose(): void };

/** A block of which one part is already requested is limited to this segment. */
function AssignmentRequestSheet({
  shiftId,
  assignment,
  onClose,
}: RequestSheetProps & { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { requests = [] } = useShiftReplacements(shiftId).data ?? {};
  const { id: assignmentId, memberId, displayName: name, blockRange, start, end } = assignment;
  const hasOtherRequest = requests.some(
    request => request.assignmentId !== null && request.requesterId === memberId,
  );

  return (
    <RequestForm
      shiftId={shiftId}
      target={hasOtherRequest ? { assignmentId, start, end } : { assignmentId }}
      period={blockRange && !hasOtherRequest ? blockRange : assignment}
      segment={assignment}
      onClose={onClose}
    >
      <Text variant="secondary">
        {t(`replacements.form.hints.${memberId === member.id ? 'own' : 'member'}`, { name })}
      </Text>
    </RequestForm>
  );
}

function SlotOfferSheet({ shiftId, onClose }: RequestSheetProps): ReactNode {
  const { t } = useTranslation();
  const getSlotName = useSlotNameLookup();
  const vacancies = omitRepeatedVacancies(useUnofferedVacancies(shiftId));
  const [selectedId, setSelectedId] = useState<string>();
  const vacancy = vacancies.find(({ slotId }) => slotId === selectedId) ?? vacancies[0];
  if (!vacancy) return null;

  return (
    <RequestForm
      shiftId={shiftId}
      target={{ slotId: vacancy.slotId }}
      period={vacancy}
      onClose={onClose}
    >
      <Text variant="secondary">{t('replacements.form.hints.slot')}</Text>
      <Field label={t('replacements.vacantSlot')}>
        <ChipGroup
          label={t('replacements.vacantSlot')}
          options={vacancies.map(({ slotId, skill }) => ({
            value: slotId,
            label: getSlotName(skill),
          }))}
          selectedValues={[vacancy.slotId]}
          onPress={setSelectedId}
        />
      </Field>
    </RequestForm>
  );
}

export function RequestSheet({ assignment, ...props }: RequestSheetProps): ReactNode {
  return (
    <LazyBoundary name="RequestForm">
      {assignment ? (
        <AssignmentRequestSheet {...props} assignment={assignment} />
      ) : (
        <SlotOfferSheet {...props} />
      )}
    </LazyBoundary>
  );
}
