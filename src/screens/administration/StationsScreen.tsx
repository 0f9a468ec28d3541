import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/QueryView';
import { useStations } from '../../hooks/stations';
import { Screen } from '../../layout/Screen';
import type { Station } from '../../services/stations';
import { ImportButton } from '../imports/components/ImportButton';
import { ArchivedBadge } from './components/ArchivedBadge';
import { StationSheet } from './components/StationSheet';

export default function StationsScreen(): ReactNode {
  const { t } = useTranslation();
  const stationsQuery = useStations();
  const [editedStation, setEditedStation] = useState<Partial<Station>>();

  return (
    <Screen
      title={t('administration.stations.title')}
      width="narrow"
      headerActions={<ImportButton entityType="station" />}
      addAction={{ label: t('administration.stations.add'), onPress: () => setEditedStation({}) }}
    >
      <QueryView query={stationsQuery}>
        {stations => (
          <CardList>
            {stations.map(station => (
              <ListRow
                key={station.id}
                leading={<IconTile icon="fire-station" />}
                title={station.name}
                subtitle={station.address}
                trailing={station.archived && <ArchivedBadge />}
                onPress={() => setEditedStation(station)}
              />
            ))}
          </CardList>
        )}
      </QueryView>
      {editedStation && (
        <StationSheet station={editedStation} onClose={() => setEditedStation(undefined)} />
      )}
    </Screen>
  );
}
