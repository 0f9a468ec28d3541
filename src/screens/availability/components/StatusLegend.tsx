import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import type { CellStatus } from '../weekCells';
import { StatusTile } from './StatusTile';

const STATUSES: CellStatus[] = [
  'available',
  'partial',
  'unavailable',
  'assigned',
  'on_leave',
  'unset',
];

export function StatusLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {STATUSES.map(status => (
        <View key={status} style={styles.item}>
          <StatusTile status={status} style={styles.tile} />
          <Text variant="caption">{t(`availability.status.${status}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tile: { width: 26, height: 26, borderRadius: 8 },
});
