import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { NoStationState } from '../../components/NoStationState';
import { QueryView } from '../../components/QueryView';
import { StationChip } from '../../components/StationChip';
import { useManagedStationOptions, useStations } from '../../hooks/stations';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { DeadlineSummary } from '../availabilityDeadlines/components/DeadlineSummary';
import { useDefaultStationId } from '../shifts/useDefaultStationId';
import { StationAvailability } from './components/StationAvailability';
import { WeekSelector } from './components/WeekSelector';

/** A shorter window, or larger text, leaves too few rows under a pinned deadline summary. */
const MIN_HEIGHT_FOR_PINNED_SUMMARY = 600;

export default function TeamAvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stationsQuery = useStations();
  const stationOptions = useManagedStationOptions();
  const stationId = useDefaultStationId(useRouteParams<'TeamAvailability'>()?.stationId);
  const { height, fontScale } = useWindowDimensions();
  const isSummaryPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_SUMMARY;
  const deadlineSummary = stationId !== '' && <DeadlineSummary stationId={stationId} />;

  return (
    <Screen
      title={t('availability.team.title')}
      subtitle={stationOptions.length === 1 ? stationOptions[0]?.label : undefined}
      width="full"
      containsList
      toolbar={
        <>
          {isSummaryPinned && deadlineSummary}
          <WeekSelector />
        </>
      }
      headerActions={
        <StationChip
          options={stationOptions}
          stationId={stationId}
          onChange={id => navigation.setParams({ stationId: id })}
        />
      }
    >
      <QueryView query={stationsQuery}>
        {() =>
          stationId === '' ? (
            <NoStationState />
          ) : (
            <StationAvailability
              stationId={stationId}
              footer={!isSummaryPinned && deadlineSummary}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
