import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { StationGroupedList } from '../../components/StationGroupedList';
import { useRotations } from '../../hooks/rotations';
import { useShiftTemplates } from '../../hooks/shiftTemplates';
import { useTeams } from '../../hooks/teams';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Team } from '../../services/teams';
import { buildOptions } from '../../utils/options';
import { RotationRow } from './components/RotationRow';
import { TeamRow } from './components/TeamRow';
import { TeamSheet } from './components/TeamSheet';

const TABS = ['rotations', 'teams'] as const;

export default function RotationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tab = useRouteParams<'Rotations'>()?.tab === 'teams' ? 'teams' : 'rotations';
  const rotationsQuery = useRotations();
  const templatesQuery = useShiftTemplates();
  const teamsQuery = useTeams();
  const [editedTeam, setEditedTeam] = useState<Partial<Team>>();

  function openNewForm(): void {
    if (tab === 'teams') setEditedTeam({});
    else navigation.navigate('NewRotation');
  }

  const emptyState = (
    <EmptyState
      icon={tab === 'teams' ? 'account-group-outline' : 'calendar-sync-outline'}
      title={t(`rotations.emptyTitle.${tab}`)}
      message={t(`rotations.emptyMessage.${tab}`)}
      action={{ label: t(`rotations.addFirst.${tab}`), onPress: openNewForm }}
    />
  );

  return (
    <Screen
      title={t('administration.rotations.title')}
      width="narrow"
      containsList
      addAction={{ label: t(`rotations.add.${tab}`), onPress: openNewForm }}
      toolbar={
        <SegmentedControl
          isFullWidth
          label={t('shifts.calendar.view')}
          options={buildOptions(TABS, value => t(`rotations.tabs.${value}`))}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      }
    >
      {tab === 'teams' ? (
        <StationGroupedList
          query={teamsQuery}
          emptyState={emptyState}
          renderRow={team => <TeamRow team={team} onPress={() => setEditedTeam(team)} />}
        />
      ) : (
        <QueryView query={templatesQuery}>
          {templates => (
            <StationGroupedList
              query={rotationsQuery}
              emptyState={emptyState}
              renderRow={rotation => <RotationRow rotation={rotation} templates={templates} />}
            />
          )}
        </QueryView>
      )}
      {editedTeam && <TeamSheet team={editedTeam} onClose={() => setEditedTeam(undefined)} />}
    </Screen>
  );
}
