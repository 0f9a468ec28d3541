import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '../../../components/common/ActionMenu';
import { EVENT_ICONS } from '../../../constants/assets';
import { useManagedStationOptions } from '../../../hooks/stations';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Asset } from '../../../services/assets';
import type { AssetChange } from './AssetChangeSheet';

export function AssetMenu({
  asset,
  onChange,
}: {
  asset: Asset;
  onChange(change: AssetChange): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canTransfer = useManagedStationOptions().some(({ value }) => value !== asset.stationId);

  function buildChangeAction(change: AssetChange): MenuAction {
    return {
      icon: EVENT_ICONS[change],
      label: t(`assets.changes.${change}.action`),
      onPress: () => onChange(change),
    };
  }

  if (asset.archived)
    return <ActionMenu title={asset.name} actions={[buildChangeAction('restored')]} />;
  return (
    <ActionMenu
      title={asset.name}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('assets.editTitle'),
          onPress: () => navigation.navigate('EditAsset', { assetId: asset.id }),
        },
        {
          icon: 'qrcode',
          label: t('labels.printOne'),
          onPress: () => navigation.navigate('Labels', { targetType: 'asset', id: asset.id }),
        },
        canTransfer && buildChangeAction('transferred'),
        asset.status === 'in_service' && {
          ...buildChangeAction('out_of_service'),
          isDestructive: true,
        },
        { ...buildChangeAction('archived'), isDestructive: true },
      ]}
    />
  );
}
