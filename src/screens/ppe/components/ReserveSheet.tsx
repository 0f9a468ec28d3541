import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { SearchBar } from '../../../components/common/SearchBar';
import { Sheet } from '../../../components/common/Sheet';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { StationFilter } from '../../../components/StationFilter';
import { usePpeItems } from '../../../hooks/ppe';
import { useStationNameLookup } from '../../../hooks/stations';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useMembership } from '../../../hooks/useMembership';
import { useStationFilter } from '../../../hooks/useStationFilter';
import { useAppNavigation } from '../../../navigation/hooks';
import { closeThenRun } from '../../../platform/modalDismissal';
import type { PpeItem, PpeType } from '../../../services/ppe';
import { joinDetails } from '../../../utils/text';
import { getItemStatus } from '../itemStatus';
import { canManageItem } from '../permissions';

interface ReserveSheetProps {
  memberId: string;
  type: PpeType;
  onSelect(item: PpeItem): void;
  onClose(): void;
}

/** Chooses an item of the reserve to issue to a member. */
export function ReserveSheet({ memberId, type, onSelect, onClose }: ReserveSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { member: viewer } = useMembership();
  const getStationName = useStationNameLookup();
  const [search, setSearch] = useState('');
  const { stationId } = useStationFilter();
  const items = usePpeItems({
    view: 'reserve',
    type,
    stationId,
    search,
  });

  function addItem(): void {
    onClose();
    navigation.navigate('NewPpeItem', { memberId, type });
  }

  function renderItem(item: PpeItem): ReactNode {
    const canIssue = item.status === 'in_service' && canManageItem(viewer, item);
    const status = getItemStatus(item, today);
    return (
      <ListRow
        title={item.serial}
        subtitle={joinDetails(
          item.size && t('ppe.sizeValue', { size: item.size }),
          item.stationId && getStationName(item.stationId),
        )}
        trailing={
          canManageItem(viewer, item) ? (
            status.tone !== 'success' && <StatusBadge {...status} />
          ) : (
            <StatusBadge tone="neutral" icon="lock-outline" label={t('ppe.otherStation')} />
          )
        }
        onPress={canIssue ? () => void closeThenRun(onClose, () => onSelect(item)) : undefined}
      />
    );
  }

  return (
    <Sheet
      title={joinDetails(t(`ppe.types.${type}`), t('ppe.views.reserve'))}
      containsList
      footer={<Button variant="outlined" icon="plus" label={t('ppe.add')} onPress={addItem} />}
      onClose={onClose}
    >
      <SearchBar defaultValue={search} placeholder={t('common.search')} onChange={setSearch}>
        <StationFilter />
      </SearchBar>
      <QueryList
        query={items}
        isFiltered={search !== ''}
        emptyState={
          <EmptyState
            icon="archive-outline"
            title={t('ppe.empty.reserve.title')}
            message={t('ppe.empty.reserve.message')}
          />
        }
        renderRow={renderItem}
      />
    </Sheet>
  );
}
