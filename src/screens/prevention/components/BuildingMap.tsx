import type { ReactNode } from 'react';
import type { MapPoint } from '../../../components/map/useClusteredMarkers';
import { WaterPointMap } from '../../../components/map/WaterPointMap';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Building } from '../../../services/buildings';
import { getCoordinates } from '../../../utils/coordinates';

interface BuildingMapProps {
  building: Pick<Building, 'address' | 'lat' | 'lng'>;
  waterPoints?: MapPoint[];
}

/** Renders nothing for a building without coordinates. */
export function BuildingMap({ building, waterPoints = [] }: BuildingMapProps): ReactNode {
  const navigation = useAppNavigation();
  const coordinates = getCoordinates(building);
  if (!coordinates) return null;
  return (
    <WaterPointMap
      building={{ ...coordinates, label: building.address }}
      waterPoints={waterPoints}
      onPressWaterPoint={waterPointId => navigation.navigate('WaterPoint', { waterPointId })}
    />
  );
}
