import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useToday } from '../../../hooks/useDepartmentTime';
import type { Replacement } from '../../../services/replacements';
import { getStage, STAGE_APPEARANCES } from '../replacementStage';
import { formatDeadline } from '../replacementText';

export function StageBadge({ replacement }: { replacement: Replacement }): ReactNode {
  const { t } = useTranslation();
  const stage = getStage(replacement);
  return <StatusBadge {...STAGE_APPEARANCES[stage]} label={t(`replacements.stages.${stage}`)} />;
}

interface DeadlineBadgeProps {
  deadline: string;
  length: 'short' | 'long';
}

export function DeadlineBadge({ deadline, length }: DeadlineBadgeProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`replacements.offer.deadline.${length}`, {
    deadline: formatDeadline(deadline, useToday()),
  });
  return <StatusBadge tone="warning" icon="timer-outline" label={label} />;
}
