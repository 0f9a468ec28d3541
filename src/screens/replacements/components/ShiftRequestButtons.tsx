import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useShiftReplacements } from '../../../hooks/replacements';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Replacement } from '../../../services/replacements';
import type { RequestTarget } from '../useRequestTargets';
import { RequestSheet } from './RequestSheet';

/** In an on-call block, a member's request may belong to another segment. */
function isRequestOn(request: Replacement, { assignment, slotId }: RequestTarget): boolean {
  if (request.assignmentId === null) return request.slotId === slotId;
  if (!assignment?.blockRange) return request.assignmentId === assignment?.id;
  const { start, end } = assignment.blockRange;
  return request.requesterId === assignment.memberId && request.start < end && start < request.end;
}

/** Starts a request for an assignment or a vacant slot, or opens the one that is active. */
function TargetButton({
  target,
  isPrimary,
}: {
  target: RequestTarget;
  isPrimary: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { shiftId, assignment } = target;
  const activeRequest = useShiftReplacements(shiftId).data?.requests.find(request =>
    isRequestOn(request, target),
  );

  return (
    <>
      {activeRequest ? (
        <Button
          size="large"
          variant="outlined"
          label={t('replacements.actions.viewRequest')}
          onPress={() =>
            navigation.navigate('Replacement', { replacementId: activeRequest.id, view: 'request' })
          }
        />
      ) : (
        <Button
          size="large"
          variant={isPrimary ? 'filled' : 'outlined'}
          icon={assignment ? 'swap-horizontal' : 'send-outline'}
          label={t(`replacements.form.${assignment ? 'assignment' : 'slot'}.title`)}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <RequestSheet {...target} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ShiftRequestButtonsProps {
  targets: RequestTarget[];
  /** Outlines every button, on a screen that has another main action. */
  isSecondary?: boolean;
}

export function ShiftRequestButtons({ targets, isSecondary }: ShiftRequestButtonsProps): ReactNode {
  return targets.map((target, index) => (
    <TargetButton
      key={target.assignment ? 'assignment' : 'slot'}
      target={target}
      isPrimary={index === 0 && !isSecondary}
    />
  ));
}
