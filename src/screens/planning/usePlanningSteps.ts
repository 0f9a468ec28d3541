import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/common/Button';
import { useGenerateShifts, usePublishPeriod } from '../../hooks/planning';
import { useToday } from '../../hooks/useDepartmentTime';
import { useStationFilter } from '../../hooks/useStationFilter';
import { useAppNavigation } from '../../navigation/hooks';
import type {
  GeneratedShifts,
  PlanningStatus,
  Publication,
  StationPeriod,
} from '../../services/planning';
import { confirmAction } from '../../store/confirmationStore';
import type { Step } from './components/StepList';

type ActionName = Step | 'addRotation' | 'viewCalendar';

interface PlanningSteps {
  actions: Record<ActionName, Action>;
  /** Undefined until `status` has loaded. */
  nextActionName: ActionName | undefined;
  isBusy: boolean;
  /** The results of the steps that this screen has just run on `period`. */
  generated: GeneratedShifts | undefined;
  published: Publication | undefined;
}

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

export function usePlanningSteps(
  period: StationPeriod,
  status: PlanningStatus | undefined,
): PlanningSteps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stationFilter = useStationFilter();
  const isPastMonth = period.to < useToday();
  const generation = useGenerateShifts();
  const publication = usePublishPeriod();
  const { stationId, from: date } = period;
  const { missingShiftCount = 0, draftCount = 0, vacancyCount = 0 } = status ?? {};
  const isShownPeriod = (other: StationPeriod | undefined): boolean =>
    other?.stationId === stationId && other.from === date;
  const published = isShownPeriod(publication.variables) ? publication.data : undefined;

  async function confirmPublication(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('planning.publishTitle', { count: draftCount }),
      message: `${t('planning.publishMessage')} ${t('planning.publishVacancies', { count: vacancyCount })}`,
      confirmLabel: t('planning.publish'),
    });
    if (isConfirmed) publication.mutate(period);
  }

  function openCalendar(): void {
    if (stationFilter.stationId !== undefined) stationFilter.setStationId(stationId);
    navigation.popTo('Calendar', { date });
  }

  const actions: Record<ActionName, Action> = {
    addRotation: {
      icon: 'plus',
      label: t('rotations.add.rotations'),
      onPress: () => navigation.navigate('NewRotation', { stationId }),
    },
    generate: {
      icon: 'calendar-sync-outline',
      label: t('planning.generate', { count: missingShiftCount }),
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
      onPress: openCalendar,
    },
  };

  return {
    actions,
    nextActionName: status && getNextActionName(status, isPastMonth, published !== undefined),
    isBusy: generation.isPending || publication.isPending,
    generated: isShownPeriod(generation.variables) ? generation.data : undefined,
    published,
  };
}
