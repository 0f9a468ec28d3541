import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/common/ActionMenu';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useAssets } from '../../hooks/assets';
import { usePendingInspections } from '../../hooks/inspections';
import { useStationNameLookup } from '../../hooks/stations';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { applyPendingToAsset } from '../../utils/pendingInspections';
import { OFFICER_ROLES } from '../../utils/permissions';
import { useImportAction } from '../imports/useImportAction';
import { ScanButton } from '../labels/components/ScanButton';
import { AssetRow } from './components/AssetRow';
import { AssetToolbar, type AssetFilters } from './components/AssetToolbar';
import { useAssetTable } from './useAssetTable';

export default function AssetsScreen(): ReactNode {
  const { t } = useTranslation();
  const importAction = useImportAction('asset');
  const navigation = useAppNavigation();
  const isOfficer = OFFICER_ROLES.includes(useMembership().member.role);
  const { stationId } = useStationFilter();
  const getStationName = useStationNameLookup();
  const maintenanceDue = useRouteParams<'Assets'>()?.maintenanceDue;
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<AssetFilters>({ maintenanceDue });
  const table = useAssetTable();
  const assets = useAssets({
    ...filters,
    ...table.sortQuery,
    stationId,
    search,
  });
  const pendingInspections = usePendingInspections();
  const openNewAsset = (): void => navigation.navigate('NewAsset');

  return (
    <Screen
      title={t('assets.title')}
      containsList
      addAction={isOfficer ? { label: t('common.add'), onPress: openNewAsset } : undefined}
      headerActions={
        <>
          <ScanButton />
          <ActionMenu
            title={t('assets.title')}
            actions={[
              isOfficer && {
                icon: 'qrcode',
                label: t('labels.print'),
                onPress: () => navigation.navigate('Labels', { targetType: 'asset' }),
              },
              isOfficer && {
                icon: 'format-list-checks',
                label: t('inspections.checklists.title'),
                onPress: () => navigation.navigate('Checklists', { targetType: 'asset' }),
              },
              importAction ?? false,
            ]}
          />
        </>
      }
      toolbar={
        <AssetToolbar
          search={search}
          filters={filters}
          onSearch={setSearch}
          onFilter={setFilters}
        />
      }
    >
      <QueryList
        query={assets}
        table={table}
        isFiltered={search !== '' || Object.values(filters).some(Boolean)}
        getGroupTitle={({ kind }) => t(`assets.groups.${kind}`)}
        renderRow={asset => (
          <AssetRow
            asset={applyPendingToAsset(asset, pendingInspections)}
            stationName={stationId ? undefined : getStationName(asset.stationId)}
          />
        )}
        emptyState={
          <EmptyState
            icon="fire-truck"
            title={t('assets.emptyTitle')}
            message={t(isOfficer ? 'assets.emptyMessage' : 'assets.emptyReaderMessage')}
            action={isOfficer ? { label: t('assets.addFirst'), onPress: openNewAsset } : undefined}
            secondaryAction={importAction}
          />
        }
      />
    </Screen>
  );
}
