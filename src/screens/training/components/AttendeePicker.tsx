import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { OptionRow } from '../../../components/common/OptionRow';
import { SearchBar } from '../../../components/common/SearchBar';
import { Section } from '../../../components/common/Section';
import { VirtualList } from '../../../components/common/VirtualList';
import { NoMatchState } from '../../../components/EmptyState';
import { FilterButton } from '../../../components/FilterButton';
import { useManagedStationOptions } from '../../../hooks/stations';
import { useFormField } from '../../../hooks/useFormField';
import type { Member } from '../../../services/members';
import { toggleValue } from '../../../utils/options';
import { joinDetails, matchesSearch } from '../../../utils/text';

interface AttendeePickerProps {
  members: Member[];
  initialStationId: string | undefined;
  /** The fields that scroll above the list. */
  children: ReactNode;
}

/** Edits the form's `memberIds` in a virtualized list. */
export function AttendeePicker({
  members,
  initialStationId,
  children,
}: AttendeePickerProps): ReactNode {
  const { t } = useTranslation();
  const { value: selectedIds, error, setValue } = useFormField<string[]>('memberIds');
  const stationOptions = useManagedStationOptions();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<{ stationId?: string }>({ stationId: initialStationId });
  const stationId = stationOptions.length > 1 ? filters.stationId : undefined;

  const listedMembers = members.filter(
    member =>
      matchesSearch(joinDetails(member.displayName, member.employeeNumber), search) &&
      (!stationId || member.stationIds.includes(stationId) || selectedIds.includes(member.id)),
  );
  const listedIds = listedMembers.map(member => member.id);
  const unlistedIds = selectedIds.filter(id => !listedIds.includes(id));
  const bulkAction = listedIds.every(id => selectedIds.includes(id))
    ? { label: t('training.attendance.selectNone'), onPress: () => setValue(unlistedIds) }
    : {
        label: t('training.attendance.selectAll'),
        onPress: () => setValue([...unlistedIds, ...listedIds]),
      };

  return (
    <VirtualList
      items={listedMembers}
      getKey={member => member.id}
      ListEmptyComponent={NoMatchState}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <Section title={t('training.attendance.members')} action={bulkAction}>
            {error !== undefined && <Notice tone="error" message={error} />}
            <SearchBar
              value={search}
              placeholder={t('members.searchPlaceholder')}
              onChange={setSearch}
            >
              {stationOptions.length > 1 && (
                <FilterButton
                  groups={[
                    { name: 'stationId', label: t('common.station'), options: stationOptions },
                  ]}
                  filters={filters}
                  onChange={setFilters}
                />
              )}
            </SearchBar>
          </Section>
        </View>
      }
      renderRow={({ id, displayName, rank }) => (
        <OptionRow
          role="checkbox"
          option={{ value: id, label: displayName, description: rank ?? undefined }}
          isSelected={selectedIds.includes(id)}
          onPress={() => setValue(toggleValue(selectedIds, id))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingBottom: 12 },
});
