import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import type { ShiftTemplate } from '../../../services/shiftTemplates';
import { joinDetails } from '../../../utils/text';
import { countSlots, getShiftIcon } from '../../shifts/shiftAppearance';
import { formatTemplateDetails } from '../templateText';

interface TemplateRowProps {
  template: ShiftTemplate;
  trailing?: ReactNode;
  control?: ReactNode;
  onPress(): void;
}

export function TemplateRow({ template, ...rowProps }: TemplateRowProps): ReactNode {
  const { t } = useTranslation();
  const { type, startTime, requiredSkills } = template;
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={getShiftIcon({ type, start: startTime })} />}
      title={template.name}
      subtitle={joinDetails(
        formatTemplateDetails(template),
        t('shifts.slotCount', { count: countSlots(requiredSkills) }),
      )}
    />
  );
}
