import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { DocumentList } from '../../../components/media/DocumentList';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useAppNavigation } from '../../../navigation/hooks';
import type { CertificationDetail } from '../../../services/certifications';
import { formatDate } from '../../../utils/dateFormat';
import { CertificationBadge } from './CertificationRow';

type CertificationProps = { certification: CertificationDetail };

export function CertificationFacts({ certification }: CertificationProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getSkillName = useSkillNameLookup();
  const { memberId, memberName, issuedOn, expiresOn, linkedSkill } = certification;
  return (
    <Section title={t('training.certifications.one')}>
      <CardList>
        <ListRow
          leading={<Avatar name={memberName} />}
          title={memberName}
          subtitle={t('training.certifications.holder')}
          trailing={<CertificationBadge certification={certification} />}
          onPress={() => navigation.navigate('MemberTraining', { memberId })}
        />
        <DetailRow
          icon="calendar-check-outline"
          label={t('training.fields.issuedOn')}
          value={formatDate(issuedOn)}
        />
        <DetailRow
          icon="calendar-clock-outline"
          label={t('training.fields.expiresOn')}
          value={expiresOn ? formatDate(expiresOn) : t('training.certifications.noExpiry')}
        />
        {linkedSkill !== null && (
          <DetailRow
            icon="link-variant"
            label={t('training.fields.linkedSkill')}
            value={getSkillName(linkedSkill)}
          />
        )}
      </CardList>
    </Section>
  );
}

export function CertificationDocument({ certification }: CertificationProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, documentKey, canEdit } = certification;
  return (
    <Section title={t('training.fields.document')}>
      {documentKey ? (
        <DocumentList fileKeys={[documentKey]} />
      ) : (
        <CardList>
          <ListRow
            leading={<IconTile icon="paperclip" />}
            title={t(
              canEdit
                ? 'training.certifications.attachDocument'
                : 'training.certifications.noDocument',
            )}
            onPress={
              canEdit
                ? () => navigation.navigate('EditCertification', { certificationId: id })
                : undefined
            }
          />
        </CardList>
      )}
    </Section>
  );
}

export function RenewalHistory({ certification }: CertificationProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('training.certifications.history')}>
      <CardList>
        {certification.history.map(entry => (
          <ListRow
            key={entry.id}
            title={formatDate(entry.issuedOn)}
            subtitle={
              entry.expiresOn
                ? t('training.certifications.validThrough', { date: formatDate(entry.expiresOn) })
                : t('training.certifications.noExpiry')
            }
            trailing={<CertificationBadge certification={entry} />}
            onPress={
              entry.id === certification.id
                ? undefined
                : () => navigation.setParams({ certificationId: entry.id })
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
