import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MeterBar } from '../../../components/common/MeterBar';
import { Text } from '../../../components/common/Text';
import { isUnanswered, type Answer } from './answers';
import type { DraftStatus } from './draftHooks';

export function FormProgress({
  answers,
  draftStatus,
}: {
  answers: Answer[];
  draftStatus: DraftStatus;
}): ReactNode {
  const { t } = useTranslation();
  const total = answers.length;
  const count = total - answers.filter(isUnanswered).length;
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        {total > 0 && (
          <Text variant="secondary">{t('inspections.form.progress', { count, total })}</Text>
        )}
        {draftStatus !== 'unchanged' && (
          <Text variant="secondary" color={draftStatus === 'failed' ? 'error' : undefined}>
            {t(`inspections.draft.${draftStatus}`)}
          </Text>
        )}
      </View>
      {total > 0 && <MeterBar total={total} segments={[{ value: count, color: 'onSurface' }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
