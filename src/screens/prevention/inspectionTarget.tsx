import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '../../components/forms/ChoiceField';
import type { QueryState } from '../../components/QueryView';
import { BUILDING_USES } from '../../constants/prevention';
import { useBuilding } from '../../hooks/buildings';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import { buildOptions } from '../../utils/options';
import { PREVENTION_ROLES } from '../../utils/permissions';
import { canEditPrevention } from '../../utils/preventionPermissions';
import type { InspectionTarget, InspectionTargetDefinition } from '../inspections/targetDefinition';

const VISIT_OUTCOMES = ['completed', 'absent', 'refused'] as const;
const detailsSchema = z.object({ visitOutcome: z.enum(VISIT_OUTCOMES) });

function useBuildingTarget(id: string): QueryState<InspectionTarget> {
  const { t } = useTranslation();
  const canInspect = canEditPrevention(useMembership().member);
  const { data: building, ...query } = useBuilding(id);
  return {
    ...query,
    data: building && {
      name: building.address,
      canInspect,
      canResolveDeficiencies: canInspect,
      initialDetails: { visitOutcome: 'completed' },
      detailsSchema,
      detailFields: (
        <ChoiceField
          name="details.visitOutcome"
          label={t('prevention.fields.visitOutcome')}
          options={buildOptions(VISIT_OUTCOMES, outcome =>
            t(`prevention.visitOutcomes.${outcome}`),
          )}
        />
      ),
      correctionDayCount: 30,
      getChecklistCategories: () => (building.use ? [building.use] : []),
      describeFailure: () => t('prevention.buildings.failureConsequence'),
      skipsChecklist: ({ visitOutcome }) => visitOutcome !== 'completed',
    },
  };
}

export const buildingInspectionTarget: InspectionTargetDefinition = {
  checklistEditorRoles: PREVENTION_ROLES,
  useTarget: useBuildingTarget,
  openTarget: (navigation, buildingId) =>
    navigation.navigate('Building', { buildingId }, { pop: true }),
  listChecklistCategories: () =>
    buildOptions(BUILDING_USES, use => i18n.t(`prevention.uses.${use}`)),
  describeDetails: ({ visitOutcome }) =>
    visitOutcome && visitOutcome !== 'completed'
      ? [
          {
            icon: 'door',
            label: i18n.t('prevention.fields.visitOutcome'),
            value: i18n.t(`prevention.visitOutcomes.${visitOutcome}`),
          },
        ]
      : [],
};
