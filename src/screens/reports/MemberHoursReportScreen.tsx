import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/common/Section';
import { useReport } from '../../hooks/reports';
import { getLanguage } from '../../i18n';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import { ExportButtons } from './components/ExportButtons';
import { ReportView } from './components/ReportView';
import { formatReportPeriod } from './periods';

export default function MemberHoursReportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = { ...useRouteParams<'MemberHoursReport'>(), language: getLanguage() };
  const reportQuery = useReport('hours', query);
  const title = t('reports.memberHoursTitle');

  return (
    <QueryScreen title={title} query={reportQuery}>
      {report => (
        <Screen
          title={title}
          width="full"
          containsList
          headerActions={<ExportButtons report={report} query={query} />}
          toolbar={<Section title={report.scopeName} detail={formatReportPeriod(report)} />}
        >
          <ReportView report={report} />
        </Screen>
      )}
    </QueryScreen>
  );
}
