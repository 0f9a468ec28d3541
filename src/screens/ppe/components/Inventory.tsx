import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../components/common/Button';
import { SearchBar } from '../../../components/common/SearchBar';
import { EmptyState } from '../../../components/EmptyState';
import { FilterButton } from '../../../components/FilterButton';
import { PPE_TYPES } from '../../../constants/ppe';
import { usePpeSummary } from '../../../hooks/ppe';
import { useStationOptions } from '../../../hooks/stations';
import { useStationFilter } from '../../../hooks/useStationFilter';
import { Screen } from '../../../layout/Screen';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PpeQuery, PpeType } from '../../../services/ppe';
import { buildOptions } from '../../../utils/options';
import { useImportAction } from '../../imports/useImportAction';
import { ScanButton } from '../../labels/components/ScanButton';
import { ItemList, SetList } from './InventoryLists';
import { InventoryMenu } from './InventoryMenu';
import { ViewChips, type InventoryView } from './ViewChips';

/** The department's PPE, for officers and administrators. */
export function Inventory(): ReactNode {
  const { t } = useTranslation();
  const importAction = useImportAction('ppe');
  const navigation = useAppNavigation();
  const stationOptions = useStationOptions();
  const { stationId, setStationId } = useStationFilter();
  const { data: summary } = usePpeSummary(stationId);
  const [view, setView] = useState<InventoryView>('issued');
  const [type, setType] = useState<PpeType>();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();

  const addItem = (): void => navigation.navigate('NewPpeItem');
  const isFirstUse = summary?.itemCount === 0;
  const emptyKey = isFirstUse ? 'firstUse' : view;
  const emptyActions: Partial<Record<typeof emptyKey, Action>> = {
    firstUse: { label: t('ppe.addFirst'), onPress: addItem },
    issued: { label: t('ppe.showReserve'), onPress: () => setView('reserve') },
    reserve: { label: t('ppe.add'), onPress: addItem },
  };
  const emptyState = (
    <EmptyState
      icon="account-hard-hat-outline"
      title={t(`ppe.empty.${emptyKey}.title`)}
      message={t(`ppe.empty.${emptyKey}.message`)}
      action={emptyActions[emptyKey]}
      secondaryAction={isFirstUse ? importAction : undefined}
    />
  );

  function renderList(): ReactNode {
    if (view !== 'issued' && view !== 'incomplete') {
      return (
        <ItemList key={view} query={{ view, search, type, stationId }} emptyState={emptyState} />
      );
    }
    // A serial number is searched for everywhere, whoever holds the item.
    if (search) return <ItemList query={{ search, type }} emptyState={emptyState} />;
    if (type)
      return <ItemList query={{ view: 'issued', type, stationId }} emptyState={emptyState} />;
    const incomplete = view === 'incomplete' ? 'true' : undefined;
    return <SetList key={view} query={{ stationId, incomplete }} emptyState={emptyState} />;
  }

  return (
    <Screen
      title={t('ppe.title')}
      containsList
      addAction={{ label: t('ppe.add'), onPress: addItem }}
      headerActions={
        <>
          <ScanButton />
          <InventoryMenu />
        </>
      }
      toolbar={
        <>
          <SearchBar
            defaultValue={searchText}
            placeholder={t('ppe.searchPlaceholder')}
            onChange={setSearchText}
          >
            <FilterButton<Pick<PpeQuery, 'stationId' | 'type'>>
              groups={[
                { name: 'stationId', label: t('common.station'), options: stationOptions },
                {
                  name: 'type',
                  label: t('ppe.fields.type'),
                  options: buildOptions(PPE_TYPES, value => t(`ppe.types.${value}`)),
                },
              ]}
              filters={{ stationId, type }}
              onChange={filters => {
                setStationId(filters.stationId);
                setType(filters.type);
              }}
            />
          </SearchBar>
          <ViewChips value={view} summary={summary} onChange={setView} />
        </>
      }
    >
      {renderList()}
    </Screen>
  );
}
