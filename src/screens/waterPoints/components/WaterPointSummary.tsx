import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../../../components/common/FactRow';
import type { WaterPoint } from '../../../services/waterPoints';
import { formatFlow, formatVolume } from '../../../utils/waterPointFormat';
import { InspectionDueBadge } from '../../prevention/components/InspectionDueBadge';
import { SummaryCard } from '../../prevention/components/SummaryCard';
import { formatDueDate, listInspectionFacts } from '../../prevention/inspectionFacts';
import { FlowClassBadge } from './FlowClassBadge';
import { WaterPointStatusBadge } from './WaterPointStatusBadge';

export function WaterPointSummary({ waterPoint }: { waterPoint: WaterPoint }): ReactNode {
  const { t } = useTranslation();
  const { kind, status, dueStatus, flowClass, flowLpm, volumeLitres, nextFlowTest } = waterPoint;
  return (
    <SummaryCard
      badges={
        <>
          <WaterPointStatusBadge status={status} />
          <FlowClassBadge flowClass={flowClass} />
          {dueStatus !== 'current' && <InspectionDueBadge dueStatus={dueStatus} />}
        </>
      }
    >
      <FactRow
        facts={[
          {
            label: t('waterPoints.fields.flow'),
            value: flowLpm === null ? t('waterPoints.unknown') : formatFlow(flowLpm),
          },
          volumeLitres !== null && {
            label: t('waterPoints.fields.volume'),
            value: formatVolume(volumeLitres),
          },
          kind === 'dry_hydrant' && {
            label: t('waterPoints.flowTests.next'),
            value: formatDueDate(nextFlowTest),
            color: waterPoint.flowTestDue ? 'warning' : undefined,
          },
        ]}
      />
      <FactRow facts={listInspectionFacts(waterPoint)} />
    </SummaryCard>
  );
}
