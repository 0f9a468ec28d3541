import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CardList } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { dashboard as messages } from '../../../i18n/fr/dashboard';
import { useAppNavigation, type AppNavigation } from '../../../navigation/hooks';

/** Keeps the next widgets within reach on a phone. */
const COMPACT_ROW_COUNT = 3;

interface ListWidgetProps<Item> {
  name: keyof typeof messages.empty;
  /** Shown when the list is empty. */
  icon: IconName;
  summary: { totalCount: number; items: Item[] };
  renderRow(item: Item): ReactNode;
  onSeeAll(navigation: AppNavigation): void;
}

export function ListWidget<Item extends { id: string }>({
  name,
  icon,
  summary: { totalCount, items },
  renderRow,
  onSeeAll,
}: ListWidgetProps<Item>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const visibleItems = useLayoutSize() === 'compact' ? items.slice(0, COMPACT_ROW_COUNT) : items;
  const label =
    totalCount > visibleItems.length
      ? t('dashboard.seeAllWithCount', { totalCount })
      : t('common.seeAll');

  return (
    <Section
      title={t(`dashboard.widgets.${name}`)}
      action={{ label, onPress: () => onSeeAll(navigation) }}
    >
      {items.length > 0 ? (
        <CardList>
          {visibleItems.map(item => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
        </CardList>
      ) : (
        <Card style={styles.empty}>
          <IconTile icon={icon} />
          <Text variant="secondary" style={styles.emptyText}>
            {t(`dashboard.empty.${name}`)}
          </Text>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  empty: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, paddingVertical: 10 },
  emptyText: { flex: 1 },
});
