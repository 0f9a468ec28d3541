import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { SelectSheet } from '../../components/common/SelectSheet';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { useManagedStationOptions, useStations } from '../../hooks/stations';
import { useStationFilter } from '../../hooks/useStationFilter';
import { Screen } from '../../layout/Screen';
import { DeadlineSummary } from '../availabilityDeadlines/components/DeadlineSummary';
import { StationAvailability } from './components/StationAvailability';
import { WeekSelector } from './components/WeekSelector';

export default function TeamAvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const stationsQuery = useStations();
  const stationOptions = useManagedStationOptions();
  // The shared filter can be "all stations", or a station that the member does not manage.
  const [stationId, setStationId] = useState(useStationFilter().stationId);
  const [isSelectingStation, setIsSelectingStation] = useState(false);
  const station = stationOptions.find(({ value }) => value === stationId) ?? stationOptions[0];

  return (
    <Screen
      title={t('availability.team.title')}
      subtitle={stationOptions.length === 1 ? station?.label : undefined}
      width="full"
      containsList
      toolbar={
        <>
          {station && <DeadlineSummary stationId={station.value} />}
          <WeekSelector />
        </>
      }
      headerActions={
        station &&
        stationOptions.length > 1 && (
          <Chip
            label={station.label}
            trailingIcon="chevron-down"
            onPress={() => setIsSelectingStation(true)}
          />
        )
      }
    >
      <QueryView query={stationsQuery}>
        {() =>
          station ? (
            <StationAvailability stationId={station.value} />
          ) : (
            <EmptyState
              icon="fire-station"
              title={t('availability.team.noStationTitle')}
              message={t('availability.team.noStationMessage')}
            />
          )
        }
      </QueryView>
      {isSelectingStation && (
        <SelectSheet
          title={t('common.station')}
          options={stationOptions}
          value={station?.value}
          onSelect={setStationId}
          onClose={() => setIsSelectingStation(false)}
        />
      )}
    </Screen>
  );
}
