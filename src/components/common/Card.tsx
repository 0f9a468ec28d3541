import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';

/** A padded surface for free-form content. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      {...props}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
    />
  );
}

/** A card of a few rows, with a divider between them. Long lists use VirtualList. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 12, borderWidth: 1, borderRadius: RADIUS.card },
  list: { padding: 0, gap: 0, overflow: 'hidden' },
});
