import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { CardList } from '../common/Card';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const fill = { backgroundColor: colors.surfaceVariant };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={[styles.lines, index % 2 === 1 && styles.longLines]}>
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </View>
          </View>
        ))}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  tile: { width: 40, height: 40, borderRadius: 10 },
  lines: { width: '50%', gap: 8 },
  longLines: { width: '62%' },
  title: { height: 14, borderRadius: 7 },
  subtitle: { width: '68%', height: 10, borderRadius: 5 },
});
