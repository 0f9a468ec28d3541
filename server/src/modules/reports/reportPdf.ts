import type { CanvasRect, Content, TableCell } from 'pdfmake/interfaces.js';
import type { DepartmentContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import { PAGE_MARGIN, PDF_COLORS, type PdfDocument } from '../../pdf/document.ts';
import { buildFramedDocument } from '../../pdf/pageFrame.ts';
import { buildTableContent } from '../../pdf/tableContent.ts';
import { sumBy } from '../../tables/aggregates.ts';
import { formatCellValue } from '../../tables/formatCellValue.ts';
import { formatDate } from '../../time/formatting.ts';
import { createTranslate } from './request.ts';
import type { Report, ReportChart, ReportFigure } from './schemas.ts';

const LANDSCAPE_PAGE_WIDTH = 792;
const CONTENT_WIDTH = LANDSCAPE_PAGE_WIDTH - 2 * PAGE_MARGIN;
const MAX_BAR_WIDTH = 450;

function buildFigures(figures: ReportFigure[], language: Language): Content {
  return {
    columnGap: 10,
    columns: figures.map(({ label, type, value, detail = ' ' }): Content => {
      const lines: Content[] = [
        { text: label, style: 'secondary' },
        { text: formatCellValue(type, value, language), bold: true, fontSize: 16 },
        { text: detail, style: 'secondary' },
      ];
      const cell: TableCell = { stack: lines, margin: [10, 6, 10, 6], fillColor: PDF_COLORS.fill };
      return { layout: 'noBorders', table: { widths: ['*'], body: [[cell]] } };
    }),
  };
}

function buildBarSegments({ series }: ReportChart, widths: number[]): CanvasRect[] {
  return series
    .map(({ color }, index): CanvasRect => ({
      type: 'rect',
      x: sumBy(widths.slice(0, index), width => width),
      y: 1,
      w: widths[index] ?? 0,
      h: 8,
      color: PDF_COLORS[color],
    }))
    .filter(segment => segment.w > 0);
}

function buildChart(chart: ReportChart, language: Language): Content[] {
  const bars = chart.bars.map(bar => ({ ...bar, total: sumBy(bar.values, value => value) }));
  const maximum = Math.max(...bars.map(bar => bar.total));

  const legend = chart.series.flatMap(({ label, color }) => [
    { text: '    ● ', color: PDF_COLORS[color] },
    label,
  ]);
  const rows = bars.map(({ label, values, total, valueText }): TableCell[] => [
    { text: label, style: 'secondary' },
    {
      canvas: buildBarSegments(
        chart,
        values.map(value => (MAX_BAR_WIDTH * value) / maximum),
      ),
    },
    { text: valueText ?? formatCellValue(chart.type, total, language), alignment: 'right' },
  ]);
  return [
    {
      columns: [
        { text: chart.title, style: 'heading' },
        { text: legend, style: 'secondary', alignment: 'right', marginTop: 16 },
      ],
    },
    { layout: 'noBorders', fontSize: 8, table: { widths: [170, MAX_BAR_WIDTH, '*'], body: rows } },
  ];
}

export function buildReportDocument(
  context: DepartmentContext,
  report: Report,
  language: Language,
): PdfDocument {
  const from = formatDate(report.from, language);
  const to = formatDate(report.to, language);
  const period = createTranslate(language)(`Du ${from} au ${to}`, `${from} to ${to}`);
  return buildFramedDocument(context, {
    language,
    title: report.title,
    subtitle: `${period} · ${report.scopeName}`,
    orientation: 'landscape',
    content: [
      buildFigures(report.figures, language),
      ...(report.chart ? buildChart(report.chart, language) : []),
      { stack: [buildTableContent(report, language, CONTENT_WIDTH)], marginTop: 14 },
    ],
  });
}
