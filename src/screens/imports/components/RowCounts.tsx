import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';

const OUTCOMES = [
  { name: 'validRowCount', icon: 'check', tone: 'success' },
  { name: 'duplicateRowCount', icon: 'content-duplicate', tone: 'neutral' },
  { name: 'rejectedRowCount', icon: 'alert-circle-outline', tone: 'error' },
] as const;

/** One row for each count above zero. */
export function RowCounts(
  counts: Partial<Record<(typeof OUTCOMES)[number]['name'], number>>,
): ReactNode {
  const { t } = useTranslation();
  const outcomes = OUTCOMES.filter(({ name }) => counts[name]);
  if (outcomes.length === 0) return null;
  return (
    <CardList>
      {outcomes.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`imports.counts.${name}`, { count: counts[name] })}
          subtitle={t(`imports.countHints.${name}`)}
        />
      ))}
    </CardList>
  );
}
