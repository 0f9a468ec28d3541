import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardList } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { QueryView } from '../../../components/QueryView';
import { ListSkeleton } from '../../../components/skeletons/ListSkeleton';
import { useCertifications } from '../../../hooks/certifications';
import { useTrainingMatrix } from '../../../hooks/compliance';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Certification } from '../../../services/certifications';
import type { Member } from '../../../services/members';
import { canManageMember } from '../../../utils/permissions';
import { CertificationRow } from './CertificationRow';
import { ExpiryNotice } from './ExpiryNotice';
import { MissingCertificationRow } from './MissingCertificationRow';
import { PendingSheetsNotice } from './PendingSheetsNotice';

/** Show it only to those who may read the member's private records. */
export function CertificationsSection({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = canManageMember(useMembership().member, member) && member.active;
  const memberId = member.id;
  const query = useCertifications({ memberId });
  const matrixRow = useTrainingMatrix({ memberId }).data?.[0];
  const missingCells = matrixRow?.cells.filter(cell => cell.status === 'missing') ?? [];
  const addAction = {
    label: t('common.add'),
    onPress: () => navigation.navigate('NewCertification', { memberId }),
  };

  return (
    <Section title={t('training.certifications.title')} action={canEdit ? addAction : undefined}>
      <PendingSheetsNotice memberId={memberId} />
      <QueryView<Certification[]> query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {certifications =>
          certifications.length + missingCells.length === 0 ? (
            <Card>
              <Text variant="secondary">{t('training.certifications.empty')}</Text>
            </Card>
          ) : (
            <>
              {certifications.map(certification => (
                <ExpiryNotice key={certification.id} certification={certification} />
              ))}
              <CardList>
                {missingCells.map(cell => (
                  <MissingCertificationRow
                    key={cell.courseId}
                    memberId={memberId}
                    cell={cell}
                    canEdit={canEdit}
                  />
                ))}
                {certifications.map(certification => (
                  <CertificationRow
                    key={certification.id}
                    certification={certification}
                    hidesMember
                  />
                ))}
              </CardList>
            </>
          )
        }
      </QueryView>
    </Section>
  );
}
