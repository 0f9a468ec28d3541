import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { useMembership } from '../../../hooks/useMembership';
import { useDeleteFlowTest } from '../../../hooks/waterPoints';
import type { FlowTest } from '../../../services/waterPoints';
import { confirmAction } from '../../../store/confirmationStore';
import { formatDate } from '../../../utils/dateFormat';
import { formatNumber } from '../../../utils/numberFormat';
import { canEditPrevention } from '../../../utils/preventionPermissions';
import { joinDetails } from '../../../utils/text';
import { formatFlow } from '../../../utils/waterPointFormat';
import { FlowClassBadge } from './FlowClassBadge';

export function FlowTestRow({
  waterPointId,
  flowTest,
}: {
  waterPointId: string;
  flowTest: FlowTest;
}): ReactNode {
  const { t } = useTranslation();
  const canDelete = canEditPrevention(useMembership().member);
  const deleteFlowTest = useDeleteFlowTest(waterPointId);
  const { staticPressureKpa, residualPressureKpa } = flowTest;
  const date = formatDate(flowTest.date);
  const deleteLabel = t('waterPoints.flowTests.delete', { date });

  async function confirmDeletion(): Promise<void> {
    const message = t('waterPoints.flowTests.deleteConsequence');
    if (await confirmAction({ title: deleteLabel, message, confirmLabel: t('common.delete') })) {
      deleteFlowTest.mutate(flowTest.id);
    }
  }

  return (
    <ListRow
      title={formatFlow(flowTest.flowLpm)}
      subtitle={joinDetails(
        date,
        flowTest.testerName,
        staticPressureKpa !== null &&
          t('waterPoints.flowTests.staticValue', { value: formatNumber(staticPressureKpa) }),
        residualPressureKpa !== null &&
          t('waterPoints.flowTests.residualValue', { value: formatNumber(residualPressureKpa) }),
        flowTest.notes,
      )}
      trailing={<FlowClassBadge flowClass={flowTest.flowClass} />}
      control={
        canDelete && (
          <IconButton
            icon="trash-can-outline"
            color="onSurfaceVariant"
            label={deleteLabel}
            onPress={() => void confirmDeletion()}
          />
        )
      }
    />
  );
}
