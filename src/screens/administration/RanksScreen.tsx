import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ReorderButtons } from '../../components/common/ReorderButtons';
import { Text } from '../../components/common/Text';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { useRanks, useReorderRanks } from '../../hooks/ranks';
import { Screen } from '../../layout/Screen';
import type { Rank } from '../../services/ranks';
import { RankSheet } from './components/RankSheet';

function RankList({
  ranks,
  onEdit,
}: {
  ranks: Rank[];
  onEdit(rank: Partial<Rank>): void;
}): ReactNode {
  const { t } = useTranslation();
  const reorderRanks = useReorderRanks();
  const highestFirst = [...ranks].reverse();
  const explanation = t('administration.ranks.explanation');

  if (ranks.length === 0) {
    return (
      <EmptyState
        icon="chevron-triple-up"
        title={t('administration.ranks.empty')}
        message={explanation}
        action={{ label: t('administration.ranks.addFirst'), onPress: () => onEdit({}) }}
      />
    );
  }
  return (
    <>
      <CardList>
        {highestFirst.map((rank, index) => (
          <ListRow
            key={rank.id}
            title={rank.name}
            onPress={() => onEdit(rank)}
            control={
              <ReorderButtons
                items={highestFirst}
                index={index}
                name={rank.name}
                onReorder={reordered =>
                  reorderRanks.mutate(reordered.map(({ id }) => id).reverse())
                }
              />
            }
          />
        ))}
      </CardList>
      <Text variant="secondary">{explanation}</Text>
    </>
  );
}

export default function RanksScreen(): ReactNode {
  const { t } = useTranslation();
  const ranksQuery = useRanks();
  const [editedRank, setEditedRank] = useState<Partial<Rank>>();
  return (
    <Screen
      title={t('administration.ranks.title')}
      subtitle={t('administration.ranks.description')}
      width="narrow"
      addAction={{ label: t('administration.ranks.add'), onPress: () => setEditedRank({}) }}
    >
      <QueryView query={ranksQuery}>
        {ranks => <RankList ranks={ranks} onEdit={setEditedRank} />}
      </QueryView>
      {editedRank && <RankSheet rank={editedRank} onClose={() => setEditedRank(undefined)} />}
    </Screen>
  );
}
