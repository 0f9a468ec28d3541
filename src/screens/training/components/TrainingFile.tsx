import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../../components/common/Section';
import { QueryList } from '../../../components/QueryList';
import { useTrainingRecords } from '../../../hooks/trainingRecords';
import type { Member } from '../../../services/members';
import { useAddRecordAction } from '../useTrainingActions';
import { CertificationsSection } from './CertificationsSection';
import { NoRecordsCard, TrainingRecordRow } from './TrainingRecordsSection';

/** A member's certifications, above all their training records. */
export function TrainingFile({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const records = useTrainingRecords(member.id);
  const addAction = useAddRecordAction(member);
  return (
    <QueryList
      query={records}
      ListHeaderComponent={
        <View style={styles.header}>
          <CertificationsSection member={member} />
          <Section title={t('training.records.title')} action={addAction} />
        </View>
      }
      emptyState={<NoRecordsCard />}
      renderRow={record => <TrainingRecordRow record={record} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingBottom: 8 },
});
