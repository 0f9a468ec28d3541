import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import type { AuditEvent } from '../../../services/auditLog';
import { formatDate, formatTime } from '../../../utils/dateFormat';
import { formatChange } from '../formatChange';

interface AuditEventSheetProps {
  event: AuditEvent;
  onShowHistory(recordId: string): void;
  onClose(): void;
}

export function AuditEventSheet({
  event,
  onShowHistory,
  onClose,
}: AuditEventSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createdAt, sentence, action, changes, recordId } = event;
  return (
    <Sheet
      title={t('common.dateAtTime', { date: formatDate(createdAt), time: formatTime(createdAt) })}
      onClose={onClose}
      footer={
        recordId !== null && (
          <Button
            variant="outlined"
            icon="history"
            label={t('privacy.auditLog.showHistory')}
            onPress={() => {
              onClose();
              onShowHistory(recordId);
            }}
          />
        )
      }
    >
      <Text>{sentence}</Text>
      {changes.length > 0 && (
        <CardList>
          {changes.map((change, index) => (
            <View key={index} style={styles.change}>
              <Text variant="secondary">{change.label}</Text>
              <Text selectable>{formatChange(change, action)}</Text>
            </View>
          ))}
        </CardList>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: 14, paddingVertical: 10 },
});
