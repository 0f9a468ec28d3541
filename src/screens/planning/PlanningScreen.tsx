import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { useGenerateShifts, usePlanningStatus, usePublishPeriod } from '../../hooks/planning';
import { useToday } from '../../hooks/useDepartmentTime';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import type { PlanningStatus } from '../../services/planning';
import { confirmAction } from '../../store/confirmationStore';
import { PlanningTools } from './components/PlanningTools';
import { StationTabs } from './components/StationTabs';
import { StepList, type Step } from './components/StepList';
import { TeamWarnings } from './components/TeamWarnings';
import { usePlannedMonth } from './usePlannedMonth';

type ActionName = Step | 'addRotation' | 'viewCalendar';

function getNextActionName(
  status: PlanningStatus,
  isPastMonth: boolean,
  wasPublished: boolean,
): ActionName {
  const wasFilled = wasPublished || status.lastRun?.kind === 'assignments';
  if (status.missingShiftCount > 0) return 'generate';
  if (status.shiftCount === 0 && !isPastMonth) return 'addRotation';
  if (status.vacancyCount > 0 && !wasFilled) return 'fill';
  return status.draftCount > 0 ? 'publish' : 'viewCalendar';
}

function MonthPlan({ status }: { status: PlanningStatus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { period, label } = usePlannedMonth();
  const { stationId, from: date } = period;
  const isPastMonth = period.to < useToday();
  const generation = useGenerateShifts();
  const publication = usePublishPeriod();

  async function confirmPublication(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('planning.publishTitle', { count: status.draftCount }),
      message: t('planning.publishMessage'),
      confirmLabel: t('planning.publish'),
    });
    if (isConfirmed) publication.mutate(period);
  }

  const actions: Record<ActionName, Action> = {
    addRotation: {
      icon: 'plus',
      label: t('rotations.add.rotations'),
      onPress: () => navigation.navigate('NewRotation', { stationId }),
    },
    generate: {
      icon: 'calendar-sync-outline',
      label: t('planning.generate', { count: status.missingShiftCount }),
      onPress: () => generation.mutate(period),
    },
    fill: {
      icon: 'auto-fix',
      label: t('planning.fill'),
      onPress: () => navigation.navigate('RosterPreview', { date, stationId }),
    },
    publish: {
      icon: 'send-outline',
      label: t('planning.publishMonth'),
      onPress: () => void confirmPublication(),
    },
    viewCalendar: {
      icon: 'calendar-month-outline',
      label: t('planning.viewCalendar'),
      onPress: () => navigation.popTo('Calendar', { date }),
    },
  };
  const nextActionName = getNextActionName(status, isPastMonth, publication.isSuccess);
  const isBusy = generation.isPending || publication.isPending;

  return (
    <Screen
      title={t('planning.title')}
      width="narrow"
      footer={<Button size="large" isBusy={isBusy} {...actions[nextActionName]} />}
    >
      <Text variant="figure">{label}</Text>
      <StationTabs stationId={stationId} />
      {isPastMonth && <Notice tone="neutral" message={t('planning.pastMonth')} />}
      {publication.data && (
        <Notice
          tone="success"
          message={t('planning.published')}
          detail={t('planning.notifiedCount', { count: publication.data.notifiedCount })}
        />
      )}
      <StepList
        status={status}
        currentStep={nextActionName}
        onPress={step => actions[step].onPress()}
      />
      {status.lastRun && generation.data && <TeamWarnings warnings={generation.data.warnings} />}
      <PlanningTools period={period} lastRun={status.lastRun} />
    </Screen>
  );
}

export default function PlanningScreen(): ReactNode {
  const { t } = useTranslation();
  const { period } = usePlannedMonth();
  const statusQuery = usePlanningStatus(period);
  return (
    <QueryScreen title={t('planning.title')} query={statusQuery}>
      {status => <MonthPlan key={period.stationId} status={status} />}
    </QueryScreen>
  );
}
