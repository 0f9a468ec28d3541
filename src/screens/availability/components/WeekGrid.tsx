import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { DateTile } from '../../../components/common/DateTile';
import { Text } from '../../../components/common/Text';
import type { Block } from '../blocks';
import type { Cell } from '../weekCells';

const DATE_COLUMN_WIDTH = 44;
const MIN_COLUMN_WIDTH = 86;
const MAX_COLUMN_COUNT_WITHOUT_SCROLL = 3;

interface WeekGridProps {
  blocks: Block[];
  cells: Cell[];
  renderCell(cell: Cell): ReactNode;
}

/** One row per date and one column per block. */
export function WeekGrid({ blocks, cells, renderCell }: WeekGridProps): ReactNode {
  const [viewportWidth, setViewportWidth] = useState(0);
  const dates = [...new Set(cells.map(cell => cell.date))];
  const width = Math.max(viewportWidth, DATE_COLUMN_WIDTH + blocks.length * MIN_COLUMN_WIDTH);
  const rows = (
    <>
      <View style={styles.row}>
        <View style={styles.date} />
        {blocks.map(({ key, label }) => (
          <Text
            key={key}
            variant={blocks.length > 2 ? 'caption' : 'secondary'}
            maxFontSizeMultiplier={1.3}
            style={styles.heading}
          >
            {label}
          </Text>
        ))}
      </View>
      {dates.map(date => (
        <View key={date} style={styles.row}>
          <View style={styles.date}>
            <DateTile date={date} />
          </View>
          {cells.filter(cell => cell.date === date).map(renderCell)}
        </View>
      ))}
    </>
  );

  return (
    <Card style={[styles.card, styles.rows]}>
      {blocks.length > MAX_COLUMN_COUNT_WITHOUT_SCROLL ? (
        <ScrollView horizontal onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}>
          <View style={[styles.rows, { width }]}>{rows}</View>
        </ScrollView>
      ) : (
        rows
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  rows: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  date: { width: DATE_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  heading: { flex: 1, alignSelf: 'flex-end', textAlign: 'center' },
});
