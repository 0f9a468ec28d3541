import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { QueryView } from '../../../components/QueryView';
import { useTeams } from '../../../hooks/teams';
import { useFormField } from '../../../hooks/useFormField';
import type { Team } from '../../../services/teams';
import type { Option } from '../../../utils/options';
import type { RotationFormValues } from '../rotationForm';
import { OptionList } from './OptionList';
import { TeamSheet } from './TeamSheet';

export function TeamsField({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const teamsQuery = useTeams();
  const { value: entries, error, setValue } = useFormField<RotationFormValues['teams']>('teams');
  const [isAdding, setIsAdding] = useState(false);
  const selectedIds = entries.map(({ teamId }) => teamId);

  function toOption({ id, name, memberIds }: Team): Option {
    return {
      value: id,
      label: selectedIds.includes(id) ? `${selectedIds.indexOf(id) + 1}. ${name}` : name,
      description: t('rotations.memberCount', { count: memberIds.length }),
    };
  }

  function toggleTeam(teamId: string): void {
    if (selectedIds.includes(teamId)) setValue(entries.filter(entry => entry.teamId !== teamId));
    else setValue([...entries, { teamId, offsetDays: entries.length === 0 ? '0' : '' }]);
  }

  return (
    <>
      <QueryView query={teamsQuery}>
        {teams => (
          <OptionList
            label={t('rotations.fields.teams')}
            error={error}
            emptyMessage={t('rotations.emptyTitle.teams')}
            options={teams.filter(team => team.stationId === stationId).map(toOption)}
            selectedValues={selectedIds}
            onPress={toggleTeam}
          />
        )}
      </QueryView>
      <Button
        variant="outlined"
        icon="plus"
        label={t('rotations.add.teams')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <TeamSheet team={{ stationId }} onSave={toggleTeam} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
