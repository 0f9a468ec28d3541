import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { useStationReadiness } from '../../hooks/readiness';
import { useStationNameLookup } from '../../hooks/stations';
import { useStationFilter } from '../../hooks/useStationFilter';
import { Screen } from '../../layout/Screen';
import { StationIssues } from './components/StationIssues';

export default function ReadinessScreen(): ReactNode {
  const { t } = useTranslation();
  const getStationName = useStationNameLookup();
  const query = useStationReadiness();
  // The shared filter can be "all stations", or a station that the member does not manage.
  const [stationId, setStationId] = useState(useStationFilter().stationId);
  const stations = query.data ?? [];
  const station = stations.find(({ id }) => id === stationId) ?? stations[0];

  return (
    <Screen
      title={t('dashboard.widgets.readiness')}
      subtitle={station && t('readiness.subtitle', { stationName: getStationName(station.id) })}
      containsList
      toolbar={
        station &&
        stations.length > 1 && (
          <SegmentedControl
            label={t('common.station')}
            options={stations.map(({ id, issues }) => ({
              value: id,
              label: `${getStationName(id)} (${issues.length})`,
            }))}
            value={station.id}
            onChange={setStationId}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          station ? (
            <StationIssues key={station.id} issues={station.issues} />
          ) : (
            <EmptyState
              icon="fire-station"
              title={t('availability.team.noStationTitle')}
              message={t('availability.team.noStationMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
