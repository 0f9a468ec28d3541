import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../components/common/SearchBar';
import { Sheet } from '../../../components/common/Sheet';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useBuildings } from '../../../hooks/buildings';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Building } from '../../../services/buildings';
import { BuildingRow } from '../../prevention/components/BuildingRow';

interface BuildingPickerSheetProps {
  onSelect(building: Building): void;
  onClose(): void;
}

export function BuildingPickerSheet({ onSelect, onClose }: BuildingPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const query = useBuildings({ search });
  function addBuilding(): void {
    onClose();
    navigation.navigate('NewBuilding');
  }

  return (
    <Sheet title={t('prevention.plans.linkBuilding')} containsList onClose={onClose}>
      <SearchBar
        defaultValue={search}
        placeholder={t('prevention.buildings.searchPlaceholder')}
        onChange={setSearch}
      />
      <QueryList
        query={query}
        isFiltered={search !== ''}
        renderRow={building => (
          <BuildingRow building={building} onPress={() => onSelect(building)} />
        )}
        emptyState={
          <EmptyState
            icon="office-building-outline"
            title={t('prevention.buildings.emptyTitle')}
            message={t('prevention.plans.buildingRequired')}
            action={{ label: t('prevention.buildings.addFirst'), onPress: addBuilding }}
          />
        }
      />
    </Sheet>
  );
}
