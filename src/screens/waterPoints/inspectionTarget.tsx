import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { TextField } from '../../components/forms/TextField';
import type { QueryState } from '../../components/QueryView';
import { useMembership } from '../../hooks/useMembership';
import { useWaterPoint } from '../../hooks/waterPoints';
import { i18n } from '../../i18n';
import { PREVENTION_ROLES } from '../../utils/permissions';
import { canInspectWaterPoint } from '../../utils/preventionPermissions';
import { allowEmptyField } from '../../utils/validation';
import { formatFlow, formatWaterPointName } from '../../utils/waterPointFormat';
import type { InspectionTarget, InspectionTargetDefinition } from '../inspections/targetDefinition';
import { flowField } from './waterPointForm';
import { listKindOptions, listStatusOptions } from './waterPointOptions';

const FAILURE_STATUSES = ['out_of_service', 'restricted'] as const;
const detailsSchema = z.object({
  failureStatus: z.enum(FAILURE_STATUSES),
  flowLpm: allowEmptyField(flowField),
});

function useWaterPointTarget(id: string): QueryState<InspectionTarget> {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { data: point, ...query } = useWaterPoint(id);
  return {
    ...query,
    data: point && {
      name: formatWaterPointName(point),
      canInspect: canInspectWaterPoint(member, point),
      canResolveDeficiencies: canInspectWaterPoint(member, point),
      initialDetails: { failureStatus: 'out_of_service', flowLpm: '' },
      detailsSchema,
      detailFields: (
        <TextField
          name="details.flowLpm"
          label={t('waterPoints.fields.measuredFlow')}
          isOptional
          inputMode="decimal"
        />
      ),
      // A failure never raises the status, so a point that is out of service has no choice.
      failureFields: point.status !== 'out_of_service' && (
        <ChoiceField
          name="details.failureStatus"
          label={t('waterPoints.fields.failureStatus')}
          options={listStatusOptions(FAILURE_STATUSES)}
        />
      ),
      getChecklistCategories: () => [point.kind],
      describeFailure: ({ failureStatus }) =>
        t(
          failureStatus === 'restricted'
            ? 'waterPoints.failureRestricts'
            : 'waterPoints.failureDisables',
        ),
    },
  };
}

export const waterPointInspectionTarget: InspectionTargetDefinition = {
  checklistEditorRoles: PREVENTION_ROLES,
  useTarget: useWaterPointTarget,
  openTarget: (navigation, waterPointId) =>
    navigation.navigate('WaterPoint', { waterPointId }, { pop: true }),
  listChecklistCategories: listKindOptions,
  describeDetails: ({ flowLpm }) =>
    typeof flowLpm === 'number'
      ? [{ icon: 'gauge', label: i18n.t('waterPoints.fields.flow'), value: formatFlow(flowLpm) }]
      : [],
};
