import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VirtualList } from '../../../components/common/VirtualList';
import { WaterPointMap } from '../../../components/map/WaterPointMap';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useAppNavigation } from '../../../navigation/hooks';
import type { WaterPoint } from '../../../services/waterPoints';
import { TileDownloadStatus } from './TileDownloadStatus';
import { WaterPointRow } from './WaterPointRow';

interface WaterPointResultsProps {
  waterPoints: WaterPoint[];
  showsList: boolean;
  showsMap: boolean;
}

export function WaterPointResults({
  waterPoints,
  showsList,
  showsMap,
}: WaterPointResultsProps): ReactNode {
  const navigation = useAppNavigation();
  const pullToRefresh = usePullToRefresh();
  return (
    <View style={styles.panes}>
      {showsList && (
        <View style={showsMap ? styles.sideList : styles.list}>
          <VirtualList
            {...pullToRefresh}
            items={waterPoints}
            getKey={point => point.id}
            renderRow={point => <WaterPointRow waterPoint={point} />}
            ListHeaderComponent={TileDownloadStatus}
          />
        </View>
      )}
      {showsMap && (
        <View style={styles.map}>
          <WaterPointMap
            isFullHeight
            waterPoints={waterPoints}
            onPressWaterPoint={waterPointId => navigation.navigate('WaterPoint', { waterPointId })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: 16 },
  list: { flex: 1 },
  sideList: { width: '40%' },
  map: { flex: 1, paddingBottom: 8 },
});
