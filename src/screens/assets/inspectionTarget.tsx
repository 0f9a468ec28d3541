import { z } from 'zod';
import type { QueryState } from '../../components/QueryView';
import { ASSET_CATEGORIES, ASSET_KINDS } from '../../constants/assets';
import { useAsset } from '../../hooks/assets';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n';
import { buildOptions } from '../../utils/options';
import { canManageStation, OFFICER_ROLES } from '../../utils/permissions';
import type { InspectionTarget, InspectionTargetDefinition } from '../inspections/targetDefinition';
import { odometerField } from './assetForm';
import { formatOdometer } from './assetText';
import { OdometerField } from './components/OdometerField';
import { canInspectAsset } from './permissions';

const detailsSchema = z.object({ odometerKm: odometerField });

function useAssetTarget(id: string): QueryState<InspectionTarget> {
  const membership = useMembership();
  const { data: asset, ...query } = useAsset(id);
  return {
    ...query,
    data: asset && {
      name: asset.name,
      canInspect: canInspectAsset(membership, asset),
      canResolveDeficiencies: canManageStation(membership.member, asset.stationId),
      initialDetails: { odometerKm: '' },
      detailsSchema,
      detailFields: asset.kind === 'vehicle' && (
        <OdometerField name="details.odometerKm" lastReading={asset.odometerKm} />
      ),
      getChecklistCategories: () => (asset.category ? [asset.category, asset.kind] : [asset.kind]),
      describeFailure: () => i18n.t(`assets.failureConsequences.${asset.kind}`),
    },
  };
}

export const assetInspectionTarget: InspectionTargetDefinition = {
  checklistEditorRoles: OFFICER_ROLES,
  useTarget: useAssetTarget,
  openTarget: (navigation, assetId) => navigation.navigate('Asset', { assetId }, { pop: true }),
  listChecklistCategories: () => [
    ...buildOptions(ASSET_CATEGORIES, category => i18n.t(`assets.categories.${category}`)),
    ...buildOptions(ASSET_KINDS, kind => i18n.t(`assets.otherCategories.${kind}`)),
  ],
  describeDetails: ({ odometerKm }) =>
    typeof odometerKm === 'number'
      ? [
          {
            icon: 'speedometer',
            label: i18n.t('assets.fields.odometer'),
            value: formatOdometer(odometerKm),
          },
        ]
      : [],
};
