import type { FlashListRef } from '@shopify/flash-list';
import { useFormikContext } from 'formik';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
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

interface MemberPickerProps {
  title: string;
  members: Member[];
  /** The property shown under each name. */
  detailKey?: 'rank' | 'email';
  initialStationId?: string;
  /** The fields that scroll above the list. */
  children?: ReactNode;
}

/** `Screen` scrolls to a form's first error, but cannot when the form is inside a list. */
function useListErrorScroll(): RefObject<FlashListRef<Member> | null> {
  const listRef = useRef<FlashListRef<Member>>(null);
  const { submitCount, isSubmitting, errors } = useFormikContext<{ memberIds: string[] }>();
  const handledSubmitCount = useRef(0);
  useEffect(() => {
    if (isSubmitting || submitCount === handledSubmitCount.current) return;
    handledSubmitCount.current = submitCount;
    const { memberIds: selectionError, ...fieldErrors } = errors;
    if (Object.keys(fieldErrors).length > 0) listRef.current?.scrollToTop();
    else if (selectionError) void listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.5 });
  }, [submitCount, isSubmitting, errors]);
  return listRef;
}

/** Edits the form's `memberIds` in a virtualized list. Its initial members come first. */
export function MemberPicker({
  title,
  members,
  detailKey = 'rank',
  initialStationId,
  children,
}: MemberPickerProps): ReactNode {
  const { t } = useTranslation();
  const { value: selectedIds, error, setValue } = useFormField<string[]>('memberIds');
  const listRef = useListErrorScroll();
  const stationOptions = useManagedStationOptions();
  const [initialIds] = useState(selectedIds);
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<{ stationId?: string }>({ stationId: initialStationId });
  const stationId = stationOptions.length > 1 ? filters.stationId : undefined;

  const listedMembers = [
    ...members.filter(({ id }) => initialIds.includes(id)),
    ...members.filter(
      ({ id, stationIds }) =>
        !initialIds.includes(id) &&
        (!stationId || stationIds.includes(stationId) || selectedIds.includes(id)),
    ),
  ].filter(member => matchesSearch(joinDetails(member.displayName, member.employeeNumber), search));
  const listedIds = listedMembers.map(member => member.id);
  const unlistedIds = selectedIds.filter(id => !listedIds.includes(id));
  const bulkAction = listedIds.every(id => selectedIds.includes(id))
    ? { label: t('members.picker.selectNone'), onPress: () => setValue(unlistedIds) }
    : {
        label: t('members.picker.selectAll'),
        onPress: () => setValue([...unlistedIds, ...listedIds]),
      };

  return (
    <VirtualList
      ref={listRef}
      items={listedMembers}
      getKey={member => member.id}
      ListEmptyComponent={NoMatchState}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <Section title={title} action={listedIds.length > 0 ? bulkAction : undefined}>
            {error !== undefined && <Notice tone="error" message={error} />}
            <SearchBar
              defaultValue={search}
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
      renderRow={({ id, displayName, [detailKey]: detail }) => (
        <OptionRow
          role="checkbox"
          option={{ value: id, label: displayName, description: detail ?? undefined }}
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
