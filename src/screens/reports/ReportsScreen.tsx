import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { ListSkeleton } from '../../components/skeletons/ListSkeleton';
import { StationFilter } from '../../components/StationFilter';
import { useReport } from '../../hooks/reports';
import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { getLanguage } from '../../i18n';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { ExportButtons } from './components/ExportButtons';
import { KindPicker } from './components/KindPicker';
import { PeriodPicker } from './components/PeriodPicker';
import { ReportView } from './components/ReportView';
import { getPresetPeriod } from './periods';

const ALL_KINDS = ['compliance', 'hours', 'maintenance', 'training', 'ppe', 'prevention'] as const;
const PREVENTION_KINDS = ['prevention'] as const;

export default function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { stationId } = useStationFilter();
  const kinds = useMembership().member.role === 'prevention' ? PREVENTION_KINDS : ALL_KINDS;
  const { kind: requestedKind, from, to } = useRouteParams<'Reports'>() ?? {};
  const kind = kinds.find(value => value === requestedKind) ?? kinds[0];
  const period = from && to ? { from, to } : getPresetPeriod('thisMonth', today);
  const query = { ...period, stationId, language: getLanguage() };
  const reportQuery = useReport(kind, query);

  return (
    <Screen
      title={t('reports.title')}
      subtitle={kinds.length === 1 ? t(`reports.kinds.${kind}`) : undefined}
      width="full"
      containsList
      headerActions={<ExportButtons report={reportQuery.data} query={query} />}
      toolbar={
        <View style={styles.toolbar}>
          {kinds.length > 1 && (
            <KindPicker
              kinds={kinds}
              kind={kind}
              onChange={value => navigation.setParams({ kind: value })}
            />
          )}
          <View style={styles.filters}>
            <PeriodPicker period={period} onChange={value => navigation.setParams(value)} />
            <StationFilter />
          </View>
        </View>
      }
    >
      <QueryView query={reportQuery} skeleton={<ListSkeleton rowCount={6} />}>
        {report => <ReportView key={report.kind} report={report} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  filters: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
