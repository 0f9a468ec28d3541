import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import type { AuditEvent } from '../../../services/auditLog';
import { formatTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';

const ACTION_APPEARANCES = {
  created: { icon: 'plus', tone: 'neutral' },
  updated: { icon: 'pencil-outline', tone: 'info' },
  deleted: { icon: 'minus', tone: 'warning' },
} as const;

export function AuditEventRow({
  event,
  onPress,
}: {
  event: AuditEvent;
  onPress(): void;
}): ReactNode {
  const { action, sentence, createdAt, changes } = event;
  const changedLabels = action === 'updated' && changes.map(change => change.label).join(', ');
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconTile {...ACTION_APPEARANCES[action]} />
      <View style={styles.text}>
        <Text>{sentence}</Text>
        <Text variant="secondary">{joinDetails(formatTime(createdAt), changedLabels)}</Text>
      </View>
    </Touchable>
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
  text: { flex: 1 },
});
