import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconTile } from '../../../components/common/IconTile';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useMembership } from '../../../hooks/useMembership';
import type { QueueEntry } from '../../../services/offline/queueEntry';
import { getRefusalMessage } from '../../../services/offline/refusalMessage';
import { discardEntry, retryRefusedEntry } from '../../../services/offline/writeQueue';
import { showErrorToast } from '../../../services/toast';
import { confirmAction } from '../../../store/confirmationStore';
import { formatDateTime } from '../../../utils/dateFormat';
import { toDepartmentTime } from '../../../utils/departmentTime';

const LANE_ICONS = { records: 'text-box-edit-outline', files: 'paperclip' } as const;

export function QueueEntryRow({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const { department } = useMembership();
  const { summary, refusal, lane, queuedAt } = entry;

  async function discardAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sync.discard.title'),
      message: t('sync.discard.message', { title: summary.title }),
      confirmLabel: t('sync.discard.confirm'),
    });
    if (isConfirmed) await discardEntry(entry);
  }

  return (
    <View style={styles.entry}>
      <View style={styles.summary}>
        <IconTile icon={LANE_ICONS[lane]} tone={refusal ? 'error' : 'neutral'} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{summary.title}</Text>
          {summary.details.length > 0 && (
            <Text selectable variant="secondary" color="onSurface">
              {summary.details.join('\n')}
            </Text>
          )}
          <Text variant="caption">
            {t('sync.queuedAt', {
              dateTime: formatDateTime(toDepartmentTime(queuedAt, department)),
            })}
          </Text>
        </View>
      </View>
      {refusal && (
        <>
          <Notice tone="error" message={getRefusalMessage(refusal)} />
          <Row>
            <Button
              variant="destructive"
              label={t('sync.discard.action')}
              onPress={() => void discardAfterConfirmation().catch(showErrorToast)}
            />
            <Button
              variant="outlined"
              label={t('sync.sendAgain')}
              onPress={() => void retryRefusedEntry(entry).catch(showErrorToast)}
            />
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 12, padding: 14 },
  summary: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
