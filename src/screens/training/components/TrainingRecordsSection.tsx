import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useTrainingRecords } from '../../../hooks/trainingRecords';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Member } from '../../../services/members';
import type { TrainingRecord } from '../../../services/trainingRecords';
import { formatDate } from '../../../utils/dateFormat';
import { formatHours } from '../../../utils/numberFormat';
import { useAddRecordAction } from '../useTrainingActions';

const PREVIEW_ROW_COUNT = 3;

export function TrainingRecordRow({ record }: { record: TrainingRecord }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon="school-outline" />}
      title={record.courseName}
      subtitle={formatDate(record.completedOn)}
      trailing={<Text variant="secondaryStrong">{formatHours(record.hours)}</Text>}
      onPress={() =>
        navigation.navigate('Certification', { certificationId: record.certificationId })
      }
    />
  );
}

export function NoRecordsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="secondary">{t('training.records.empty')}</Text>
    </Card>
  );
}

/** The latest records. Show it only to those who may read the member's private records. */
export function TrainingRecordsSection({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useTrainingRecords(member.id);
  const hasMore = (query.data?.length ?? 0) > PREVIEW_ROW_COUNT;
  const addAction = useAddRecordAction(member);

  return (
    <Section title={t('training.records.title')} action={addAction}>
      <QueryView<TrainingRecord[]> query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {records =>
          records.length === 0 ? (
            <NoRecordsCard />
          ) : (
            <CardList>
              {records.slice(0, PREVIEW_ROW_COUNT).map(record => (
                <TrainingRecordRow key={record.id} record={record} />
              ))}
              {hasMore && (
                <ListRow
                  title={t('common.seeAll')}
                  onPress={() => navigation.navigate('MemberTraining', { memberId: member.id })}
                />
              )}
            </CardList>
          )
        }
      </QueryView>
    </Section>
  );
}
