import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/forms/SelectField';
import { useActiveMembers } from '../../../hooks/members';
import { useMembership } from '../../../hooks/useMembership';
import { canManageMember } from '../../../utils/permissions';

export function WearerField({ isOptional }: { isOptional?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { member: viewer } = useMembership();
  const { data: members = [] } = useActiveMembers();
  const options = members
    .filter(member => canManageMember(viewer, member))
    .map(({ id, displayName, rank }) => ({
      value: id,
      label: displayName,
      description: rank ?? undefined,
    }));
  return (
    <SelectField
      name="memberId"
      label={t('ppe.fields.wearer')}
      isOptional={isOptional}
      options={options}
    />
  );
}
