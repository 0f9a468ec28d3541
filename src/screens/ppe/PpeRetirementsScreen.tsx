import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts/BarChart';
import { sumValues } from '../../components/charts/StackedBar';
import { Notice } from '../../components/common/Notice';
import { EmptyState } from '../../components/EmptyState';
import { KeyFigures } from '../../components/KeyFigures';
import { QueryView } from '../../components/QueryView';
import { StationFilter } from '../../components/StationFilter';
import { useRetirementYears } from '../../hooks/ppe';
import { useStationFilter } from '../../hooks/useStationFilter';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import type { RetirementYear } from '../../services/ppe';
import { formatCurrency, formatNumber } from '../../utils/numberFormat';

function Forecast({ years }: { years: RetirementYear[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const itemCount = sumValues(years.map(year => year.itemCount));
  const unpricedCount = sumValues(years.map(year => year.unpricedCount));
  if (itemCount === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('ppe.empty.firstUse.title')}
        message={t('ppe.empty.firstUse.message')}
        action={{ label: t('ppe.addFirst'), onPress: () => navigation.navigate('NewPpeItem') }}
      />
    );
  }
  return (
    <>
      <KeyFigures
        figures={years.slice(0, 2).map(row => ({
          label: t('ppe.retirements.inYear', { year: row.year }),
          value: t('ppe.itemCount', { count: row.itemCount }),
          detail: row.replacementCost > 0 ? formatCurrency(row.replacementCost) : undefined,
        }))}
      />
      <BarChart
        title={t('ppe.retirements.countChart')}
        series={[{ label: t('ppe.fields.items'), color: 'info' }]}
        bars={years.map(row => ({ label: String(row.year), values: [row.itemCount] }))}
        formatValue={formatNumber}
      />
      {unpricedCount < itemCount && (
        <BarChart
          title={t('ppe.retirements.costChart')}
          series={[{ label: t('ppe.fields.replacementCost'), color: 'info' }]}
          bars={years.map(row => ({
            label: String(row.year),
            values: [Math.round(row.replacementCost)],
          }))}
          formatValue={formatNumber}
        />
      )}
      {unpricedCount > 0 && (
        <Notice tone="neutral" message={t('ppe.retirements.unpriced', { count: unpricedCount })} />
      )}
    </>
  );
}

export default function PpeRetirementsScreen(): ReactNode {
  const { t } = useTranslation();
  const yearsQuery = useRetirementYears(useStationFilter().stationId);
  return (
    <Screen title={t('ppe.retirements.title')} headerActions={<StationFilter />}>
      <QueryView query={yearsQuery}>{years => <Forecast years={years} />}</QueryView>
    </Screen>
  );
}
