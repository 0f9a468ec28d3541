import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoStationState } from '../../components/NoStationState';
import { QueryView } from '../../components/QueryView';
import { StationChip } from '../../components/StationChip';
import { useStationReadiness } from '../../hooks/readiness';
import { useManagedStationOptions } from '../../hooks/stations';
import { useStationFilter } from '../../hooks/useStationFilter';
import { Screen } from '../../layout/Screen';
import { IssueList } from './components/IssueList';

export default function ReadinessScreen(): ReactNode {
  const { t } = useTranslation();
  const stationOptions = useManagedStationOptions();
  const query = useStationReadiness();
  const { stationId: filteredId, setStationId } = useStationFilter();
  // The shared filter can hold a station that the member does not manage.
  const stationId = stationOptions.find(({ value }) => value === filteredId)?.value;

  return (
    <Screen
      title={t('dashboard.widgets.readiness')}
      subtitle={t('readiness.subtitle')}
      width="narrow"
      containsList
      headerActions={
        <StationChip
          allowsAll
          options={stationOptions}
          stationId={stationId}
          onChange={setStationId}
        />
      }
    >
      <QueryView query={query}>
        {stations =>
          stations.length === 0 ? (
            <NoStationState />
          ) : (
            <IssueList
              key={stationId}
              stations={stations.filter(({ id }) => !stationId || id === stationId)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
