import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { i18n } from '../../../i18n';
import type { ShiftTemplate } from '../../../services/shiftTemplates';
import { formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { countSlots, getShiftIcon } from '../../shifts/shiftAppearance';

interface TemplateRowProps {
  template: ShiftTemplate;
  trailing?: ReactNode;
  control?: ReactNode;
  onPress(): void;
}

export function formatTemplateName({ name, type }: ShiftTemplate): string {
  return joinDetails(name, type === 'on_call' && i18n.t('shifts.types.on_call'));
}

export function TemplateRow({ template, ...rowProps }: TemplateRowProps): ReactNode {
  const { t } = useTranslation();
  const { type, startTime, endTime, requiredSkills } = template;
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={getShiftIcon({ type, start: startTime })} />}
      title={formatTemplateName(template)}
      subtitle={joinDetails(
        formatTimeRange(startTime, endTime),
        t('shifts.slotCount', { count: countSlots(requiredSkills) }),
      )}
    />
  );
}
