import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { useOwnAvailability } from '../../hooks/availability';
import { useToday } from '../../hooks/useDepartmentTime';
import { Screen } from '../../layout/Screen';
import type { AvailabilityEntry } from '../../utils/availabilityRanges';
import { EntryRow } from './components/EntryRow';
import { ExceptionSection } from './components/ExceptionSection';
import { WeeklyRepeatSheet } from './components/WeeklyRepeatSheet';
import { formatWeeklyGroup, listWeeklyGroups } from './weeklyGroups';

export default function WeeklyAvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnAvailability();
  const groups = listWeeklyGroups(query.data ?? [], useToday());
  const [editedEntries, setEditedEntries] = useState<AvailabilityEntry[]>();
  const addRepeat = (): void => setEditedEntries([]);

  function renderContent(entries: AvailabilityEntry[]): ReactNode {
    if (groups.length === 0) {
      return (
        <EmptyState
          icon="repeat"
          title={t('availability.weekly.emptyTitle')}
          message={t('availability.weekly.emptyMessage')}
          action={{ label: t('availability.weekly.addFirst'), onPress: addRepeat }}
        />
      );
    }
    return (
      <>
        <CardList>
          {groups.map(group => (
            <EntryRow
              key={group[0].id}
              entry={group[0]}
              title={formatWeeklyGroup(group)}
              onPress={() => setEditedEntries(group)}
            />
          ))}
        </CardList>
        <ExceptionSection entries={entries} />
      </>
    );
  }

  return (
    <Screen
      title={t('availability.weekly.title')}
      width="narrow"
      addAction={
        groups.length > 0 ? { label: t('availability.weekly.add'), onPress: addRepeat } : undefined
      }
    >
      <QueryView query={query}>{renderContent}</QueryView>
      {editedEntries && (
        <WeeklyRepeatSheet entries={editedEntries} onClose={() => setEditedEntries(undefined)} />
      )}
    </Screen>
  );
}
