import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/common/Button';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StationFilter } from '../../components/StationFilter';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { TrainingTab } from '../../navigation/routes/training';
import { buildOptions } from '../../utils/options';
import { OFFICER_ROLES } from '../../utils/permissions';
import { ImportButton } from '../imports/components/ImportButton';
import { CourseList } from './components/CourseList';
import { RenewalList } from './components/RenewalList';
import { SessionList } from './components/SessionList';
import { TrainingFile } from './components/TrainingFile';
import { TrainingMatrix } from './components/TrainingMatrix';
import { useTrainingActions } from './useTrainingActions';

const OFFICER_TABS = ['matrix', 'renewals', 'sessions', 'courses'] as const;
const MEMBER_TABS = ['own', 'sessions', 'courses'] as const;

export default function TrainingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const actions = useTrainingActions();
  const isCompact = useLayoutSize() === 'compact';
  const requestedTab = useRouteParams<'Training'>()?.tab;
  const tabs = OFFICER_ROLES.includes(member.role) ? OFFICER_TABS : MEMBER_TABS;
  const tab = tabs.find(value => value === requestedTab) ?? tabs[0];

  const views: Record<
    TrainingTab,
    { content: ReactNode; addAction?: Action; hasStationFilter?: boolean }
  > = {
    own: { content: <TrainingFile member={member} /> },
    matrix: {
      content: <TrainingMatrix />,
      addAction: actions.recordAttendance,
      hasStationFilter: true,
    },
    renewals: {
      content: <RenewalList />,
      addAction: actions.addCertification,
      hasStationFilter: true,
    },
    sessions: { content: <SessionList />, addAction: actions.planSession, hasStationFilter: true },
    courses: { content: <CourseList />, addAction: actions.addCourse },
  };
  const { content, addAction, hasStationFilter } = views[tab];

  return (
    <Screen
      title={t('training.title')}
      width="full"
      containsList
      headerActions={
        <>
          {tab === 'renewals' && <ImportButton entityType="certification" />}
          {hasStationFilter && <StationFilter />}
        </>
      }
      addAction={addAction}
      toolbar={
        <SegmentedControl<TrainingTab>
          label={t('training.title')}
          isFullWidth={isCompact}
          options={buildOptions(tabs, value => t(`training.tabs.${value}`))}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      }
    >
      {content}
    </Screen>
  );
}
