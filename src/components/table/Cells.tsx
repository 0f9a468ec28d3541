import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { DetailsText } from '../common/DetailsText';
import { Text } from '../common/Text';

interface TitleCellProps {
  leading?: ReactNode;
  title: string;
  subtitle?: string;
}

/** The first cell of a row, which names the record. */
export function TitleCell({ leading, title, subtitle }: TitleCellProps): ReactNode {
  return (
    <View style={styles.cell}>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? <DetailsText>{subtitle}</DetailsText> : null}
      </View>
    </View>
  );
}

export function TextCell({
  text,
  color = 'onSurface',
}: {
  text: string | null | undefined;
  color?: ColorName;
}): ReactNode {
  return (
    <Text variant="secondary" color={text ? color : 'onSurfaceVariant'}>
      {text || '—'}
    </Text>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
  text: { flex: 1 },
});
