import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useAppNavigation } from '../../../navigation/hooks';
import { useActiveRequest, type RequestTarget } from '../useRequestTargets';
import { RequestSheet } from './RequestSheet';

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
  const { assignment } = target;
  const activeRequest = useActiveRequest(target);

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
