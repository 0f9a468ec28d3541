import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryList } from '../../../components/QueryList';
import { useTrainingRecords } from '../../../hooks/trainingRecords';
import type { Member } from '../../../services/members';
import { CertificationsSection } from './CertificationsSection';
import { NoRecordsCard, TrainingRecordRow } from './TrainingRecordsSection';

/** A member's certifications, above all their training records. */
export function TrainingFile({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const records = useTrainingRecords(member.id);
  return (
    <QueryList
      query={records}
      ListHeaderComponent={
        <View style={styles.header}>
          <CertificationsSection member={member} />
        </View>
      }
      emptyState={<NoRecordsCard />}
      getGroupTitle={() => t('training.records.title')}
      renderRow={record => <TrainingRecordRow record={record} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 16 },
});
