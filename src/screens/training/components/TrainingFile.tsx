import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Section } from '../../../components/common/Section';
import { QueryList } from '../../../components/QueryList';
import { useTrainingRecords } from '../../../hooks/trainingRecords';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { Member } from '../../../services/members';
import { useAddRecordAction } from '../useTrainingActions';
import { CertificationsSection } from './CertificationsSection';
import { NoRecordsCard, TrainingRecordRow } from './TrainingRecordsSection';

function RecordList({ member, header }: { member: Member; header?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const records = useTrainingRecords(member.id);
  const addAction = useAddRecordAction(member);
  return (
    <QueryList
      query={records}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Section title={t('training.records.title')} action={addAction} />
        </View>
      }
      emptyState={<NoRecordsCard />}
      renderRow={record => <TrainingRecordRow record={record} />}
    />
  );
}

/** A member's certifications, above all their training records, or beside them on desktops. */
export function TrainingFile({ member }: { member: Member }): ReactNode {
  const isExpanded = useLayoutSize() === 'expanded';
  const certifications = <CertificationsSection member={member} />;
  if (!isExpanded) return <RecordList member={member} header={certifications} />;

  return (
    <View style={styles.columns}>
      <ScrollView style={styles.column} contentContainerStyle={styles.certifications}>
        {certifications}
      </ScrollView>
      <View style={styles.column}>
        <RecordList member={member} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingBottom: 8 },
  columns: { flex: 1, flexDirection: 'row', gap: 20 },
  column: { flex: 1 },
  certifications: { paddingBottom: 24 },
});
