import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import type { PlanningStatus } from '../../../services/planning';

export type Step = 'generate' | 'fill' | 'publish';

interface StepListProps {
  status: PlanningStatus;
  currentStep: string | undefined;
  onPress(step: Step): void;
}

/** A step that has work left can be pressed, in any order. */
export function StepList({ status, currentStep, onPress }: StepListProps): ReactNode {
  const { t } = useTranslation();
  const { shiftCount } = status;
  const rows: { step: Step; icon: IconName; pendingCount: number }[] = [
    { step: 'generate', icon: 'calendar-sync-outline', pendingCount: status.missingShiftCount },
    { step: 'fill', icon: 'auto-fix', pendingCount: status.vacancyCount },
    { step: 'publish', icon: 'send-outline', pendingCount: status.draftCount },
  ];

  function describeStep(step: Step, pendingCount: number): string {
    if (pendingCount > 0) return t(`planning.steps.${step}.pending`, { count: pendingCount });
    if (shiftCount > 0) return t(`planning.steps.${step}.done`, { count: shiftCount });
    return t(`planning.steps.${step}.hint`);
  }

  return (
    <CardList>
      {rows.map(({ step, icon, pendingCount }, index) => (
        <ListRow
          key={step}
          leading={
            pendingCount === 0 && shiftCount > 0 ? (
              <IconTile icon="check" tone="success" />
            ) : (
              <IconTile icon={icon} tone={step === currentStep ? 'info' : 'neutral'} />
            )
          }
          title={`${index + 1}. ${t(`planning.steps.${step}.title`)}`}
          subtitle={describeStep(step, pendingCount)}
          onPress={pendingCount > 0 ? () => onPress(step) : undefined}
        />
      ))}
    </CardList>
  );
}
