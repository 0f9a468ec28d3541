import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { TwoColumns } from '../../components/common/TwoColumns';
import { PhotoGallery } from '../../components/media/PhotoGallery';
import { TARGET_ICONS } from '../../constants/inspections';
import { useInspection, usePendingInspections } from '../../hooks/inspections';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Inspection } from '../../services/inspections';
import { formatDate } from '../../utils/dateFormat';
import { ResultBadge } from './components/ResultBadge';
import { SavedAnswers } from './components/SavedAnswers';
import { INSPECTION_TARGETS } from './targetRegistry';

function InspectionFacts({ inspection }: { inspection: Inspection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { targetType, targetId, targetName, inspectorName, checklistName, details } = inspection;
  const definition = INSPECTION_TARGETS[targetType];
  return (
    <CardList>
      {targetName !== '' && (
        <DetailRow
          icon={TARGET_ICONS[targetType]}
          label={t('inspections.openTarget')}
          value={targetName}
          onPress={() => definition.openTarget(navigation, targetId)}
        />
      )}
      <DetailRow
        icon="account-outline"
        label={t('inspections.fields.inspector')}
        value={inspectorName}
      />
      {checklistName !== '' && (
        <DetailRow
          icon="format-list-checks"
          label={t('inspections.fields.checklist')}
          value={checklistName}
        />
      )}
      {definition.describeDetails(details).map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </CardList>
  );
}

function InspectionView({
  inspection,
  isPending,
}: {
  inspection: Inspection;
  isPending?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { date, result, checklist, notes, photoKeys } = inspection;
  const defects = checklist
    .filter(({ ok }) => ok === false)
    .map(answer => ({ ...answer, section: t('inspections.deficiencies.title') }));
  return (
    <Screen
      title={t('inspections.title')}
      subtitle={formatDate(date)}
      headerActions={<ResultBadge result={result} />}
    >
      {isPending && (
        <Notice
          tone="neutral"
          icon="cloud-upload-outline"
          message={t('inspections.pendingNotice')}
        />
      )}
      <TwoColumns
        first={
          <>
            <InspectionFacts inspection={inspection} />
            <SavedAnswers answers={defects} />
            {(notes !== '' || photoKeys.length > 0) && (
              <Section title={t('inspections.form.conclusion')}>
                <Card>
                  {notes !== '' && <Text selectable>{notes}</Text>}
                  {photoKeys.length > 0 && <PhotoGallery photoKeys={photoKeys} />}
                </Card>
              </Section>
            )}
          </>
        }
        second={<SavedAnswers answers={checklist.filter(({ ok }) => ok !== false)} />}
      />
    </Screen>
  );
}

function SavedInspection({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('inspections.title')} query={useInspection(id)}>
      {inspection => <InspectionView inspection={inspection} />}
    </QueryScreen>
  );
}

export default function InspectionScreen(): ReactNode {
  const { inspectionId } = useRouteParams<'Inspection'>();
  const pending = usePendingInspections().find(({ id }) => id === inspectionId);
  return pending ? (
    <InspectionView inspection={pending} isPending />
  ) : (
    <SavedInspection id={inspectionId} />
  );
}
