import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { QueryView, type QueryState } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

interface HistorySectionProps<Item> {
  title: string;
  query: QueryState<Item[]>;
  renderRow(item: Item): ReactElement;
}

/** Hidden when it is empty, or offline and not stored: the inspection history explains that. */
export function HistorySection<Item>({
  title,
  query,
  renderRow,
}: HistorySectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (query.data ? query.data.length === 0 : !isOnline) return null;
  return (
    <Section title={title}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {items => (
          <CardList>
            {items.slice(0, rowCount).map(renderRow)}
            {items.length > rowCount && (
              <Button
                variant="text"
                label={t('assets.showMore')}
                onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
              />
            )}
          </CardList>
        )}
      </QueryView>
    </Section>
  );
}
