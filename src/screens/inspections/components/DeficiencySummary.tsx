import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Text } from '../../../components/common/Text';
import { PhotoGallery } from '../../../components/media/PhotoGallery';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Deficiency } from '../../../services/deficiencies';
import { formatDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { describeDeficiencyProgress } from '../inspectionText';
import { DeficiencyBadge } from './DeficiencyBadge';

interface DeficiencySummaryProps {
  deficiency: Deficiency;
  /** Called before another screen opens. */
  onLeave(): void;
}

export function DeficiencySummary({ deficiency, onLeave }: DeficiencySummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { inspectionId, description, severity, codeReference, photoKeys, resolverName } =
    deficiency;
  const badgeShowsSeverity = deficiency.status === 'open' && !deficiency.overdue;

  function openInspection(): void {
    onLeave();
    navigation.navigate('Inspection', { inspectionId });
  }

  return (
    <>
      <Card>
        <DeficiencyBadge deficiency={deficiency} />
        {description ? <Text>{description}</Text> : null}
        <Text variant="secondary">
          {joinDetails(
            !badgeShowsSeverity && t(`inspections.severities.${severity}`),
            codeReference,
            describeDeficiencyProgress(deficiency),
            resolverName,
            deficiency.status === 'resolved' && deficiency.resolution,
          )}
        </Text>
        {photoKeys.length > 0 && <PhotoGallery photoKeys={photoKeys} />}
      </Card>
      <CardList>
        <DetailRow
          icon="clipboard-check-outline"
          value={deficiency.targetName}
          label={t('inspections.deficiencies.foundOn', { date: formatDate(deficiency.foundOn) })}
          onPress={openInspection}
        />
      </CardList>
    </>
  );
}
