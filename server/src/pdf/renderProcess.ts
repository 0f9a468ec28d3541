// The entry point of the child process that renders documents.
import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';
import type { DynamicContent } from 'pdfmake/interfaces.js';
import { serveTasks } from '../process/serveTasks.ts';
import { PAGE_MARGIN, PDF_COLORS, ROW_TABLE_LAYOUT, type PdfDocument } from './document.ts';

const require = createRequire(import.meta.url);
const regularFont = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const boldFont = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

pdfmake.setFonts({
  Inter: { normal: regularFont, italics: regularFont, bold: boldFont, bolditalics: boldFont },
});
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(filePath => filePath === regularFont || filePath === boldFont);
pdfmake.setTableLayouts({
  [ROW_TABLE_LAYOUT]: {
    hLineWidth: lineIndex => (lineIndex === 0 ? 0 : 0.5),
    hLineColor: () => PDF_COLORS.divider,
    vLineWidth: () => 0,
    fillColor: (rowIndex, { table }) =>
      rowIndex < (table.headerRows ?? 0) ? PDF_COLORS.fill : null,
    paddingLeft: () => 5,
    paddingRight: () => 5,
    paddingTop: () => 4,
    paddingBottom: () => 4,
  },
});

function createFooter({
  text,
  pageNumberTemplate,
}: NonNullable<PdfDocument['pageFooter']>): DynamicContent {
  return (page, pageCount) => ({
    columns: [
      { text },
      {
        text: pageNumberTemplate
          .replace('{page}', String(page))
          .replace('{pageCount}', String(pageCount)),
        width: 90,
        alignment: 'right',
      },
    ],
    margin: [PAGE_MARGIN, 12, PAGE_MARGIN, 0],
    fontSize: 8,
    color: PDF_COLORS.secondaryText,
  });
}

function renderDocument({ pageFooter, ...document }: PdfDocument): Promise<Buffer> {
  const pdf = pdfmake.createPdf({
    pageSize: 'LETTER',
    ...document,
    defaultStyle: {
      font: 'Inter',
      fontSize: 9,
      color: PDF_COLORS.text,
      ...document.defaultStyle,
    },
    footer: pageFooter && createFooter(pageFooter),
  });
  return pdf.getBuffer();
}

const PDF_TASKS = { renderDocument };

export type PdfTasks = typeof PDF_TASKS;

serveTasks(PDF_TASKS);
