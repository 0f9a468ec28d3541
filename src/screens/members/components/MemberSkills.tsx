import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { Text } from '../../../components/common/Text';
import { CERTIFICATION_APPEARANCES } from '../../../constants/training';
import { useCertifications } from '../../../hooks/certifications';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useMembership } from '../../../hooks/useMembership';
import type { Member } from '../../../services/members';
import { canViewPrivateRecords } from '../../../utils/permissions';

function SkillBadges({
  codes,
  suspendedCodes,
}: {
  codes: string[];
  suspendedCodes?: string[];
}): ReactNode {
  const { t } = useTranslation();
  const getSkillName = useSkillNameLookup();
  return (
    <View role="group" aria-label={t('members.fields.skills')} style={styles.skills}>
      {codes.map(code =>
        suspendedCodes?.includes(code) ? (
          <StatusBadge
            key={code}
            {...CERTIFICATION_APPEARANCES.expired}
            label={t('members.profile.suspendedSkill', { name: getSkillName(code) })}
          />
        ) : (
          <StatusBadge key={code} tone="neutral" icon="check" label={getSkillName(code)} />
        ),
      )}
      {codes.length === 0 && <Text variant="secondary">{t('members.profile.noSkills')}</Text>}
    </View>
  );
}

function SkillsWithSuspensions({ member }: { member: Member }): ReactNode {
  const { data: certifications = [] } = useCertifications({ memberId: member.id });
  const suspendedCodes = certifications
    .filter(({ status }) => status === 'expired')
    .flatMap(({ linkedSkill }) => linkedSkill ?? []);
  return <SkillBadges codes={member.skills} suspendedCodes={suspendedCodes} />;
}

/** A suspension reveals an expired certification, which is a private record. */
export function MemberSkills({ member }: { member: Member }): ReactNode {
  const { member: viewer } = useMembership();
  return canViewPrivateRecords(viewer, member) ? (
    <SkillsWithSuspensions member={member} />
  ) : (
    <SkillBadges codes={member.skills} />
  );
}

const styles = StyleSheet.create({
  skills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
