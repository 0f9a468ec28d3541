import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { MeterBar } from '../../../components/common/MeterBar';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ComplianceSummary } from '../../../services/compliance';
import { formatPercentage } from '../../../utils/numberFormat';

/** The share of compliant members. It opens the compliance report. */
export function ComplianceCard({ summary }: { summary: ComplianceSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { memberCount, compliantCount, mandatoryCourseCount, complianceRate } = summary;

  if (mandatoryCourseCount === 0) {
    return (
      <CardList>
        <ListRow
          title={t('training.compliance.title')}
          subtitle={t('training.compliance.noMandatoryCourse')}
          onPress={() => navigation.navigate('Training', { tab: 'courses' })}
        />
      </CardList>
    );
  }
  return (
    <CardList>
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate('Reports', { kind: 'compliance' })}
      >
        <View style={styles.header}>
          <Text variant="bodyStrong">{t('training.compliance.title')}</Text>
          <Text variant="figure">
            {complianceRate === null ? '—' : formatPercentage(complianceRate)}
          </Text>
        </View>
        <MeterBar total={memberCount} segments={[{ value: compliantCount, color: 'success' }]} />
        <Text variant="secondary">
          {t('training.compliance.summary', { count: compliantCount, total: memberCount })}
        </Text>
      </Touchable>
    </CardList>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, padding: 16 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
