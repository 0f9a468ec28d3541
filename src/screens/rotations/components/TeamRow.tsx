import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { DeleteRowButton } from '../../../components/DeleteRowButton';
import { useActiveMembers } from '../../../hooks/members';
import { useDeleteTeam } from '../../../hooks/teams';
import type { Team } from '../../../services/teams';
import { formatCrewNames } from '../../replacements/replacementText';

export function TeamRow({ team, onPress }: { team: Team; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const deleteTeam = useDeleteTeam();
  const { data: members = [] } = useActiveMembers();
  const names = members
    .filter(({ id }) => team.memberIds.includes(id))
    .map(({ displayName }) => displayName);
  return (
    <ListRow
      leading={<IconTile icon="account-group-outline" />}
      title={team.name}
      subtitle={
        formatCrewNames(names) || t('rotations.memberCount', { count: team.memberIds.length })
      }
      control={
        <DeleteRowButton
          label={t('rotations.delete', { name: team.name })}
          consequence={t('shifts.templates.deleteMessage')}
          onDelete={() => deleteTeam.mutate(team.id)}
        />
      }
      onPress={onPress}
    />
  );
}
