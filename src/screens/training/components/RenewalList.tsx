import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useCertifications } from '../../../hooks/certifications';
import { useStationFilter } from '../../../hooks/useStationFilter';
import { useImportAction } from '../../imports/useImportAction';
import { useTrainingActions } from '../useTrainingActions';
import { CertificationRow } from './CertificationRow';

export function RenewalList(): ReactNode {
  const { t } = useTranslation();
  const importAction = useImportAction('certification');
  const { stationId } = useStationFilter();
  const certifications = useCertifications({ stationId, needsRenewal: 'true' });
  const { addCertification } = useTrainingActions();

  return (
    <QueryList
      query={certifications}
      emptyState={
        <EmptyState
          icon="certificate-outline"
          title={t('training.renewals.emptyTitle')}
          message={t('training.renewals.emptyMessage')}
          action={addCertification}
          secondaryAction={importAction}
        />
      }
      getGroupTitle={({ alertThresholdDays: days }) =>
        days === null ? t('training.renewals.expired') : t('training.renewals.within', { days })
      }
      renderRow={certification => <CertificationRow certification={certification} />}
    />
  );
}
