import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { WATER_POINT_ICONS, WATER_POINT_STATUS_APPEARANCES } from '../../../constants/prevention';
import type { WaterPoint } from '../../../services/waterPoints';
import { FlowClassBadge } from './FlowClassBadge';

/** The kind's icon, with the flow class in its corner. */
export function WaterPointTile({
  waterPoint,
}: {
  waterPoint: Pick<WaterPoint, 'kind' | 'status' | 'flowClass'>;
}): ReactNode {
  const { kind, status, flowClass } = waterPoint;
  return (
    <View>
      <IconTile
        icon={WATER_POINT_ICONS[kind]}
        tone={status === 'usable' ? 'neutral' : WATER_POINT_STATUS_APPEARANCES[status].tone}
      />
      <View style={styles.corner}>
        <FlowClassBadge flowClass={flowClass} isCompact />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: -4, bottom: -4 },
});
