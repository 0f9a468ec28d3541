import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { DetailsText } from '../../../components/common/DetailsText';
import { Text } from '../../../components/common/Text';
import { PhotoGallery } from '../../../components/media/PhotoGallery';
import type { Deficiency } from '../../../services/deficiencies';
import { formatDate } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { describeDeficiencyProgress } from '../inspectionText';
import { DeficiencyBadge } from './DeficiencyBadge';

interface DeficiencySummaryProps {
  deficiency: Deficiency;
  /** For a form that has its own description field. */
  hidesDescription?: boolean;
}

export function DeficiencySummary({
  deficiency,
  hidesDescription,
}: DeficiencySummaryProps): ReactNode {
  const { t } = useTranslation();
  const { status, description, severity, codeReference, photoKeys, repeatedOn } = deficiency;
  const badgeShowsSeverity = status === 'open' && !deficiency.overdue;
  const details = joinDetails(
    !badgeShowsSeverity && t(`inspections.severities.${severity}`),
    codeReference,
    repeatedOn && t('inspections.deficiencies.repeatedOn', { date: formatDate(repeatedOn) }),
    describeDeficiencyProgress(deficiency),
    deficiency.resolverName,
    status === 'resolved' && deficiency.resolution,
  );

  return (
    <Card>
      <DeficiencyBadge deficiency={deficiency} />
      {description !== '' && !hidesDescription && <Text>{description}</Text>}
      {details !== '' && <DetailsText>{details}</DetailsText>}
      {photoKeys.length > 0 && <PhotoGallery photoKeys={photoKeys} />}
    </Card>
  );
}
