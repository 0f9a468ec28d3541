import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCertification } from '../../hooks/certifications';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { CertificationForm } from './components/CertificationForm';

export default function EditCertificationScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useCertification(useRouteParams<'EditCertification'>().certificationId);
  const title = t('training.certifications.edit');
  return (
    <QueryScreen title={title} query={query}>
      {certification => (
        <CertificationForm
          title={title}
          initial={certification}
          isNameFixed={certification.trainingRecordId !== null}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
