import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { CertificationForm } from './components/CertificationForm';

export default function NewCertificationScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { memberId, name, renewedId } = useRouteParams<'NewCertification'>() ?? {};
  return (
    <CertificationForm
      title={t(renewedId ? 'training.certifications.renewTitle' : 'training.certifications.add')}
      initial={{ memberId, name }}
      isNameFixed={Boolean(name)}
      onSaved={({ id }) =>
        renewedId
          ? navigation.popTo('Certification', { certificationId: id })
          : navigation.replace('Certification', { certificationId: id })
      }
    />
  );
}
