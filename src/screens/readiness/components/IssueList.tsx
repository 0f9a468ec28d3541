import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VirtualList } from '../../../components/common/VirtualList';
import { EmptyState } from '../../../components/EmptyState';
import { KeyFigures } from '../../../components/KeyFigures';
import { useStationNameLookup } from '../../../hooks/stations';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { ReadinessIssue, StationReadiness } from '../../../services/readiness';
import { formatDay } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';
import { IssueRow } from './IssueRow';

const FIGURES = [
  { name: 'vehicles', kinds: ['vehicle'] },
  { name: 'staffing', kinds: ['skill', 'leave'] },
  { name: 'certifications', kinds: ['certification'] },
  { name: 'ppe', kinds: ['ppe'] },
] as const;

/** Grouped by station or, for one station, by day. */
export function IssueList({ stations }: { stations: StationReadiness[] }): ReactNode {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const getStationName = useStationNameLookup();
  const issues = stations.flatMap(station => station.issues);
  const hasSeveralStations = stations.length > 1;
  const figures = FIGURES.map(({ name, kinds }) => ({
    label: t(`readiness.figures.${name}.label`),
    detail: t(`readiness.figures.${name}.detail`),
    value: String(issues.filter(issue => kinds.some(kind => kind === issue.kind)).length),
  }));

  function getGroupTitle(issue: ReadinessIssue): string {
    if (hasSeveralStations) return getStationName(issue.stationId);
    return issue.kind === 'vehicle'
      ? t('readiness.now')
      : capitalizeFirstLetter(formatDay(issue.start));
  }

  return (
    <VirtualList
      {...pullToRefresh}
      items={issues}
      getKey={({ stationId, id }) => `${stationId}:${id}`}
      getGroupTitle={getGroupTitle}
      renderRow={issue => <IssueRow issue={issue} showsDate={hasSeveralStations} />}
      ListHeaderComponent={
        <View style={styles.figures}>
          <KeyFigures figures={figures} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="shield-check-outline"
          title={t('readiness.readyTitle')}
          message={t('readiness.readyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ figures: { marginBottom: 16 } });
