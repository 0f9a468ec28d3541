import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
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
            <Row key={label}>
              <Text variant="secondary">{label}</Text>
              <Text variant="secondaryStrong" numberOfLines={3}>
                {text}
              </Text>
            </Row>
          ))}
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});
