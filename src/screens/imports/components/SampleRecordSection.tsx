import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import type { Import } from '../../../services/imports';

export function SampleRecordSection({ records }: { records: Import['sampleRecords'] }): ReactNode {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  return (
    <Section title={t('imports.preview.samples')}>
      {records.map(({ row, values }) => (
        <Card key={row} style={styles.card}>
          <Text variant="bodyStrong">{t('imports.rowNumber', { row })}</Text>
          {values.map(({ label, text }) => (
            <View key={label} style={styles.row}>
              <Text variant="secondary" style={styles.label}>
                {label}
              </Text>
              <Text variant="secondaryStrong" numberOfLines={3} style={styles.value}>
                {text}
              </Text>
            </View>
          ))}
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: { flexDirection: 'row', gap: 12 },
  label: { flex: 2 },
  value: { flex: 3 },
});
