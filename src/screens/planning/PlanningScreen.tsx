import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { getUsableData, QueryView } from '../../components/QueryView';
import { StationChip } from '../../components/StationChip';
import { usePlanningStatus } from '../../hooks/planning';
import { useManagedStationOptions } from '../../hooks/stations';
import { useToday } from '../../hooks/useDepartmentTime';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { MonthSelector } from './components/MonthSelector';
import { PlanningTools } from './components/PlanningTools';
import { StepList } from './components/StepList';
import { TeamWarnings } from './components/TeamWarnings';
import { usePlannedMonth } from './usePlannedMonth';
import { usePlanningSteps } from './usePlanningSteps';

export default function PlanningScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stationOptions = useManagedStationOptions();
  const period = usePlannedMonth();
  const isPastMonth = period.to < useToday();
  const statusQuery = usePlanningStatus(period);
  const { actions, nextActionName, isBusy, generated, published } = usePlanningSteps(
    period,
    getUsableData(statusQuery),
  );

  return (
    <Screen
      title={t('planning.title')}
      subtitle={stationOptions.length === 1 ? stationOptions[0]?.label : undefined}
      width="narrow"
      headerActions={
        <StationChip
          options={stationOptions}
          stationId={period.stationId}
          onChange={stationId => navigation.setParams({ stationId })}
        />
      }
      toolbar={<MonthSelector monthStart={period.from} />}
      footer={
        nextActionName && <Button size="large" isBusy={isBusy} {...actions[nextActionName]} />
      }
    >
      {isPastMonth && <Notice tone="neutral" message={t('planning.pastMonth')} />}
      {published && (
        <Notice
          tone="success"
          message={t('planning.published')}
          detail={t('planning.notifiedCount', { count: published.notifiedCount })}
        />
      )}
      <QueryView query={statusQuery}>
        {status => (
          <>
            <StepList
              status={status}
              currentStep={nextActionName}
              onPress={step => actions[step].onPress()}
            />
            {status.lastRun && generated && <TeamWarnings warnings={generated.warnings} />}
            <PlanningTools period={period} status={status} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
