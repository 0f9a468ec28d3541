import type { reports as french } from '../fr/reports';

export const reports: typeof french = {
  title: 'Reports',
  memberHoursTitle: 'Hours',
  kindLabel: 'Report type',
  kinds: {
    compliance: 'Compliance',
    hours: 'Hours and attendance',
    maintenance: 'Maintenance',
    training: 'Training',
    ppe: 'PPE',
    prevention: 'Prevention',
  },
  exportPdf: 'Export to PDF',
  exportWorkbook: 'Export to Excel',
  emptyTitle: 'No data',
  emptyMessage: 'Choose another period or another station.',
  period: {
    title: 'Period',
    from: 'From',
    to: 'To',
    apply: 'Apply',
    withYear: '{{range}}, {{year}}',
    reversed: 'The end cannot be before the start.',
    tooLong: 'Choose a period of at most {{count}} years.',
    presets: {
      thisMonth: 'This month',
      lastMonth: 'Last month',
      lastThreeMonths: 'Last 3 months',
      lastTwelveMonths: 'Last 12 months',
      thisYear: 'This year',
      lastYear: 'Last year',
    },
  },
  table: {
    total: 'Total',
  },
  errors: {
    report_too_large_for_pdf:
      'This report has over {{maxRowCount}} rows. Choose one station or export it to Excel',
  },
};
