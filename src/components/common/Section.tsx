import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/dimensions';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** Text at the end of the title row, such as a count. */
  detail?: string;
  detailColor?: ColorName;
  action?: Action;
  children?: ReactNode;
}

export function Section({
  title,
  detail,
  detailColor = 'onSurfaceVariant',
  action,
  children,
}: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="secondaryMedium" color={detailColor}>
            {detail}
          </Text>
        )}
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text variant="secondaryMedium" color="onSurfaceVariant">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    paddingHorizontal: 8,
    paddingVertical: 13,
    marginHorizontal: -8,
    marginVertical: -13,
    borderRadius: RADIUS.control,
  },
});
