import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { DUE_APPEARANCES, STATUS_APPEARANCES } from '../../../constants/assets';
import type { Asset } from '../../../services/assets';
import { isMaintenanceDue } from '../../../utils/assetFilter';

export function AssetStatusBadge({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const status = asset.archived ? 'archived' : asset.status;
  return <StatusBadge {...STATUS_APPEARANCES[status]} label={t(`assets.statuses.${status}`)} />;
}

export function DueStatusBadge({ dueStatus }: Pick<Asset, 'dueStatus'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge {...DUE_APPEARANCES[dueStatus]} label={t(`assets.dueStatuses.${dueStatus}`)} />
  );
}

/** The one thing about the asset that most needs attention. */
export function AssetAttentionBadge({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const { status, archived, dueStatus, openDeficiencyCount: count } = asset;
  if (archived || status === 'out_of_service') return <AssetStatusBadge asset={asset} />;
  if (isMaintenanceDue(asset)) {
    const label = t(`assets.dueStatuses.${dueStatus}`);
    return (
      <StatusBadge tone={DUE_APPEARANCES[dueStatus].tone} icon="wrench-outline" label={label} />
    );
  }
  if (count === 0) return <AssetStatusBadge asset={asset} />;
  return (
    <StatusBadge
      tone="warning"
      icon="alert-outline"
      label={t('assets.deficiencyCount', { count })}
    />
  );
}
