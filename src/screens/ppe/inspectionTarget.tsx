import { z } from 'zod';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { INSPECTION_LEVELS, PPE_TYPES } from '../../constants/ppe';
import { usePpeItem } from '../../hooks/ppe';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import type { PpeItem } from '../../services/ppe';
import type { Membership } from '../../store/sessionStore';
import { buildOptions } from '../../utils/options';
import { OFFICER_ROLES } from '../../utils/permissions';
import { joinDetails } from '../../utils/text';
import type { InspectionTarget, InspectionTargetDefinition } from '../inspections/targetDefinition';
import { proposeInspectionLevel } from './itemActions';
import { getItemName } from './itemStatus';
import { canInspectItem, canManageItem } from './permissions';

const detailsSchema = z.object({ level: z.enum(INSPECTION_LEVELS) });

function buildTarget(item: PpeItem, membership: Membership): InspectionTarget {
  const canManage = canManageItem(membership.member, item);
  return {
    name: getItemName(item),
    canInspect: canInspectItem(membership, item),
    canResolveDeficiencies: canManage,
    initialDetails: { level: proposeInspectionLevel(membership.member, item) },
    unfinishedDetails: { level: 'routine' },
    detailsSchema,
    detailFields: canManage ? (
      <ChoiceField
        name="details.level"
        label={i18n.t('ppe.fields.level')}
        hint={i18n.t('ppe.hints.level')}
        options={buildOptions(INSPECTION_LEVELS, level => i18n.t(`ppe.levels.${level}`))}
      />
    ) : undefined,
    getChecklistCategories: ({ level }) =>
      level === 'advanced' ? [`${item.type}_advanced`, item.type] : [item.type],
    describeFailure: () => i18n.t('ppe.notices.failureConsequence'),
  };
}

export const ppeInspectionTarget: InspectionTargetDefinition = {
  checklistEditorRoles: OFFICER_ROLES,
  useTarget(id) {
    const membership = useMembership();
    const { data: item, error, refetch } = usePpeItem(id);
    return { data: item && buildTarget(item, membership), error, refetch };
  },
  openTarget: (navigation, itemId) => navigation.navigate('PpeItem', { itemId }, { pop: true }),
  listChecklistCategories: () =>
    PPE_TYPES.flatMap(type =>
      INSPECTION_LEVELS.map(level => ({
        value: level === 'advanced' ? `${type}_advanced` : type,
        label: joinDetails(i18n.t(`ppe.types.${type}`), i18n.t(`ppe.levels.${level}`)),
      })),
    ),
  describeDetails: ({ level = 'routine' }) => [
    {
      icon: 'magnify-scan',
      label: i18n.t('ppe.fields.level'),
      value: i18n.t(`ppe.levels.${level}`),
    },
  ],
};
