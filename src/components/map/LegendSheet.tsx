import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { WATER_POINT_KINDS, WATER_POINT_STATUSES } from '../../constants/prevention';
import { useHasLargeText } from '../../hooks/useLayoutSize';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { buildClusterSvg, buildPointSvg, MARKER_SIZE } from './markerSvg';

const SAMPLE_CLUSTER_SVG = buildClusterSvg({ usable: 5, restricted: 2, out_of_service: 1 }, 8, '8');

function LegendEntry({ svg, label }: { svg: string; label: string }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.entry, hasLargeText && styles.wideEntry]}>
      <View aria-hidden>
        <SvgXml xml={svg} width={MARKER_SIZE} height={MARKER_SIZE} />
      </View>
      <Text variant="secondaryMedium" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function LegendSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('waterPoints.map.legend')} onClose={onClose}>
      <Section title={t('waterPoints.fields.kind')}>
        <Card style={styles.grid}>
          {WATER_POINT_KINDS.map(kind => (
            <LegendEntry
              key={kind}
              svg={buildPointSvg({ kind, status: 'usable' })}
              label={t(`waterPoints.kinds.${kind}`)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('waterPoints.fields.status')}>
        <Card style={styles.grid}>
          {WATER_POINT_STATUSES.map(status => (
            <LegendEntry
              key={status}
              svg={buildPointSvg({ kind: 'hydrant', status })}
              label={t(`waterPoints.statuses.${status}`)}
            />
          ))}
          <LegendEntry svg={SAMPLE_CLUSTER_SVG} label={t('waterPoints.map.clusterLegend')} />
        </Card>
      </Section>
      <Text variant="secondary">{t('waterPoints.map.credits')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 8 },
  entry: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 2 },
  wideEntry: { width: '100%' },
  label: { flex: 1 },
});
