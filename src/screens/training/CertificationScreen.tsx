import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useCertification } from '../../hooks/certifications';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { CertificationDetail } from '../../services/certifications';
import { CertificationActions } from './components/CertificationActions';
import {
  CertificationDocument,
  CertificationFacts,
  RenewalHistory,
} from './components/CertificationDetails';
import { ExpiryNotice } from './components/ExpiryNotice';

function CertificationContent({
  certification,
}: {
  certification: CertificationDetail;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, memberId, name, status, expiresOn, canEdit } = certification;
  const canRenew = canEdit && status !== 'renewed' && expiresOn !== null;

  return (
    <Screen
      title={name}
      width="narrow"
      headerActions={canEdit && <CertificationActions certification={certification} />}
      footer={
        canRenew && (
          <Button
            size="large"
            icon="autorenew"
            label={t('training.certifications.renew')}
            onPress={() =>
              navigation.navigate('NewCertification', { memberId, name, renewedId: id })
            }
          />
        )
      }
    >
      <ExpiryNotice certification={certification} />
      <CertificationFacts certification={certification} />
      <CertificationDocument certification={certification} />
      {certification.history.length > 1 && <RenewalHistory certification={certification} />}
    </Screen>
  );
}

export default function CertificationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCertification(useRouteParams<'Certification'>().certificationId);
  return (
    <QueryScreen title={t('training.certifications.one')} query={query}>
      {certification => <CertificationContent certification={certification} />}
    </QueryScreen>
  );
}
