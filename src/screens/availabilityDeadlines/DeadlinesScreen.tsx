import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useDeadlines } from '../../hooks/availabilityDeadlines';
import { Screen } from '../../layout/Screen';
import { formatDay } from '../../utils/dateFormat';
import { DeadlineRow } from './components/DeadlineRow';
import { NewDeadlineSheet } from './components/NewDeadlineSheet';

export default function DeadlinesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDeadlines();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('availabilityDeadlines.add'), onPress: () => setIsAdding(true) };

  return (
    <Screen
      title={t('availabilityDeadlines.title')}
      width="narrow"
      addAction={addAction}
      containsList
    >
      <QueryList
        query={query}
        getGroupTitle={({ dueOn }) => t('availabilityDeadlines.due', { date: formatDay(dueOn) })}
        renderRow={deadline => <DeadlineRow deadline={deadline} />}
        emptyState={
          <EmptyState
            icon="calendar-clock-outline"
            title={t('availabilityDeadlines.emptyTitle')}
            message={t('availabilityDeadlines.emptyMessage')}
            action={addAction}
          />
        }
      />
      {isAdding && <NewDeadlineSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
