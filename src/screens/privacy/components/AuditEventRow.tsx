import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import type { AuditEvent } from '../../../services/auditLog';
import { formatTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { formatChange } from '../formatChange';

const ACTION_APPEARANCES = {
  created: { icon: 'file-plus-outline', tone: 'neutral' },
  updated: { icon: 'file-edit-outline', tone: 'info' },
  deleted: { icon: 'file-remove-outline', tone: 'warning' },
} as const;

export function AuditEventRow({
  event,
  onPress,
}: {
  event: AuditEvent;
  onPress(): void;
}): ReactNode {
  const { action, sentence, createdAt, changes } = event;
  const { t } = useTranslation();
  const updates = (action === 'updated' ? changes : []).map(change =>
    t('privacy.auditLog.change', { label: change.label, values: formatChange(change, action) }),
  );
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconTile {...ACTION_APPEARANCES[action]} />
      <View style={styles.text}>
        <Text>{sentence}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {joinDetails(formatTime(createdAt), ...updates)}
        </Text>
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
