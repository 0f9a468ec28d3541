import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VirtualList } from '../../../components/common/VirtualList';
import { EmptyState } from '../../../components/EmptyState';
import { KeyFigures } from '../../../components/KeyFigures';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { ReadinessIssue } from '../../../services/readiness';
import { formatDay } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';
import { IssueRow } from './IssueRow';

const FIGURES = [
  { name: 'vehicles', kinds: ['vehicle'] },
  { name: 'staffing', kinds: ['skill', 'leave'] },
  { name: 'certifications', kinds: ['certification'] },
  { name: 'ppe', kinds: ['ppe'] },
] as const;

export function StationIssues({ issues }: { issues: ReadinessIssue[] }): ReactNode {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const figures = FIGURES.map(({ name, kinds }) => ({
    label: t(`readiness.figures.${name}.label`),
    detail: t(`readiness.figures.${name}.detail`),
    value: String(issues.filter(issue => kinds.some(kind => kind === issue.kind)).length),
  }));

  return (
    <VirtualList
      {...pullToRefresh}
      items={issues}
      getKey={({ id }) => id}
      getGroupTitle={issue =>
        issue.kind === 'vehicle'
          ? t('readiness.now')
          : capitalizeFirstLetter(formatDay(issue.start))
      }
      renderRow={issue => <IssueRow issue={issue} />}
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
