import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SearchBar } from '../../../components/common/SearchBar';
import { FormSheet } from '../../../components/forms/FormSheet';
import { StationField } from '../../../components/forms/StationField';
import { TextField } from '../../../components/forms/TextField';
import { useActiveMembers } from '../../../hooks/members';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useSaveTeam } from '../../../hooks/teams';
import { useForm } from '../../../hooks/useForm';
import type { Team } from '../../../services/teams';
import { toggleValue } from '../../../utils/options';
import { joinDetails, matchesSearch } from '../../../utils/text';
import { nameField } from '../../../utils/validation';
import { useDefaultStationId } from '../../shifts/useDefaultStationId';
import { OptionList } from './OptionList';

const teamFormSchema = z.object({
  name: nameField,
  stationId: z.string().min(1),
  memberIds: z.array(z.string()),
});

interface TeamSheetProps {
  /** A new team has no id, and its station can be chosen unless it is given. */
  team: Partial<Team>;
  onSave?(teamId: string): void;
  onClose(): void;
}

export function TeamSheet({ team, onSave, onClose }: TeamSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, name = '', memberIds = [] } = team;
  const { data: members = [] } = useActiveMembers();
  const getSkillName = useSkillNameLookup();
  const saveTeam = useSaveTeam();
  const [search, setSearch] = useState('');
  const form = useForm({
    schema: teamFormSchema,
    initialValues: { name, memberIds, stationId: useDefaultStationId(team.stationId) },
    onSubmit: async values => {
      const saved = await saveTeam.mutateAsync({ ...values, id });
      onSave?.(saved.id);
      onClose();
    },
  });

  const { stationId, memberIds: selectedIds } = form.values;
  const options = members
    .filter(member => member.stationIds.includes(stationId) || selectedIds.includes(member.id))
    .map(member => ({
      value: member.id,
      label: member.displayName,
      description: joinDetails(...member.skills.map(getSkillName)),
    }))
    .filter(({ label, description }) => matchesSearch(`${label} ${description}`, search));

  return (
    <FormSheet
      title={t(id ? 'rotations.edit.teams' : 'rotations.add.teams')}
      submitLabel={t(id ? 'common.save' : 'rotations.createTeam')}
      form={form}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('administration.name')}
        placeholder={t('rotations.fields.teamPlaceholder')}
      />
      {team.stationId === undefined && (
        <StationField
          onChange={newId =>
            void form.setValues({ ...form.values, stationId: newId, memberIds: [] })
          }
        />
      )}
      <OptionList
        label={t('rotations.memberCount', { count: selectedIds.length })}
        emptyMessage={t('common.states.noMatchTitle')}
        options={options}
        selectedValues={selectedIds}
        onPress={memberId =>
          void form.setFieldValue('memberIds', toggleValue(selectedIds, memberId))
        }
      >
        <SearchBar defaultValue={search} placeholder={t('common.search')} onChange={setSearch} />
      </OptionList>
    </FormSheet>
  );
}
