import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { QueryView } from '../../components/QueryView';
import { ListSkeleton } from '../../components/skeletons/ListSkeleton';
import { useOwnAvailability } from '../../hooks/availability';
import { useShiftTemplates } from '../../hooks/shiftTemplates';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { OFFICER_ROLES } from '../../utils/permissions';
import { DeadlineNotices } from '../availabilityDeadlines/components/DeadlineNotices';
import { listBlocks } from './blocks';
import { OwnWeek } from './components/OwnWeek';
import { WeekSelector } from './components/WeekSelector';
import { useSelectedWeek } from './useSelectedWeek';

export default function AvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const { weekStart } = useSelectedWeek();
  const templatesQuery = useShiftTemplates();
  const entriesQuery = useOwnAvailability();
  const skeleton = <ListSkeleton rowCount={7} />;

  return (
    <Screen
      title={t('availability.ownTitle')}
      toolbar={<WeekSelector />}
      headerActions={
        OFFICER_ROLES.includes(member.role) && (
          <Chip
            icon="account-group-outline"
            label={t('availability.team.open')}
            onPress={() => navigation.navigate('TeamAvailability', { date: weekStart })}
          />
        )
      }
    >
      <DeadlineNotices />
      <QueryView query={templatesQuery} skeleton={skeleton}>
        {templates => (
          <QueryView query={entriesQuery} skeleton={skeleton}>
            {entries => (
              <OwnWeek blocks={listBlocks(templates, member.stationIds)} entries={entries} />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
