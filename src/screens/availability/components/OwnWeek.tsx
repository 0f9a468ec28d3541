import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { AvailabilityDraft, AvailabilityEntry } from '../../../utils/availabilityRanges';
import { toCalendarDate } from '../../../utils/calendarDate';
import { getDaysRange, rangesOverlap } from '../../../utils/localRange';
import { buildDefaultDraft } from '../availabilityForms';
import { matchesBlock, type Block } from '../blocks';
import { useSelectedWeek } from '../useSelectedWeek';
import { listWeekCells } from '../weekCells';
import { formatWeeklyGroup, listWeeklyGroups } from '../weeklyGroups';
import { EntryRow } from './EntryRow';
import { FillWeekRow } from './FillWeekRow';
import { OwnWeekGrid } from './OwnWeekGrid';
import { RangeSheet } from './RangeSheet';

export function OwnWeek({
  blocks,
  entries,
}: {
  blocks: Block[];
  entries: AvailabilityEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const isExpanded = useLayoutSize() === 'expanded';
  const now = useDepartmentNow();
  const { weekStart } = useSelectedWeek();
  const [draft, setDraft] = useState<AvailabilityDraft>();

  const today = toCalendarDate(now);
  const firstEditableDate = weekStart > today ? weekStart : today;
  const cells = listWeekCells(weekStart, blocks, entries, member.employment);
  const editableCells = cells.filter(cell => cell.range.end > now);
  const weeklySummary = listWeeklyGroups(entries, today).map(formatWeeklyGroup).join('\n');
  const week = getDaysRange(weekStart, 7);
  const customEntries = entries.filter(
    entry => !entry.weeklyRepeat && rangesOverlap(entry, week) && !matchesBlock(entry, blocks),
  );

  return (
    <View style={[styles.stack, isExpanded && styles.columns]}>
      <View style={isExpanded && styles.mainColumn}>
        <OwnWeekGrid blocks={blocks} cells={cells} onEditEntry={setDraft} />
      </View>
      <View style={[styles.stack, isExpanded && styles.sideColumn]}>
        <CardList>
          <ListRow
            leading={<IconTile icon="clock-edit-outline" />}
            title={t('availability.custom.add')}
            subtitle={t('availability.custom.hint')}
            onPress={() => setDraft(buildDefaultDraft(firstEditableDate, member.employment))}
          />
          <ListRow
            leading={<IconTile icon="repeat" />}
            title={t('availability.weekly.title')}
            subtitle={weeklySummary || t('availability.weekly.hint')}
            onPress={() => navigation.navigate('WeeklyAvailability')}
          />
          {editableCells.length > 0 && <FillWeekRow entries={entries} cells={editableCells} />}
        </CardList>
        {customEntries.length > 0 && (
          <Section title={t('availability.custom.listTitle')}>
            <CardList>
              {customEntries.map(entry => (
                <EntryRow key={entry.id} entry={entry} onPress={() => setDraft(entry)} />
              ))}
            </CardList>
          </Section>
        )}
        <Notice tone="neutral" message={t(`availability.hints.${member.employment}`)} />
      </View>
      {draft && <RangeSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  mainColumn: { flex: 3 },
  sideColumn: { flex: 2 },
});
