import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { FLOW_CLASS_COLORS, MAP_COLORS } from '../../../constants/map';
import type { WaterPoint } from '../../../services/waterPoints';

/** The class on its bonnet colour. It is square, so that it is not mistaken for a status. */
export function FlowClassBadge({
  flowClass,
  isCompact,
}: Pick<WaterPoint, 'flowClass'> & { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (flowClass === null) return null;
  const label = t('waterPoints.flowClass', { flowClass });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.badge,
        isCompact && styles.compact,
        { backgroundColor: FLOW_CLASS_COLORS[flowClass] },
      ]}
    >
      <Text
        variant={isCompact ? 'caption' : 'label'}
        allowFontScaling={!isCompact}
        style={styles.text}
      >
        {isCompact ? flowClass : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center', paddingHorizontal: 8, paddingVertical: 4, borderRadius: 6 },
  compact: { paddingHorizontal: 4, paddingVertical: 0 },
  text: { color: MAP_COLORS.markerText },
});
