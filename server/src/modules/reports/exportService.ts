import type { DepartmentContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import { ApiError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { PDF_CONTENT_TYPE } from '../../pdf/document.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import {
  buildSummarySheet,
  buildTableSheet,
  writeWorkbook,
  XLSX_CONTENT_TYPE,
} from '../../xlsx/workbook.ts';
import { buildReportDocument } from './reportPdf.ts';
import { createTranslate } from './request.ts';
import type { Report } from './schemas.ts';

const MAX_PDF_ROW_COUNT = 5000;

export function exportReportPdf(
  context: DepartmentContext,
  report: Report,
  language: Language,
): FileResponse {
  if (report.rows.length > MAX_PDF_ROW_COUNT) {
    throw new ApiError(
      400,
      'report_too_large_for_pdf',
      `The report has ${report.rows.length} rows, and a PDF holds ${MAX_PDF_ROW_COUNT}`,
      { maxRowCount: MAX_PDF_ROW_COUNT },
    );
  }
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${report.fileName}.pdf`,
    createContent: () => renderPdf(buildReportDocument(context, report, language)),
  };
}

export function exportReportWorkbook(
  { department }: DepartmentContext,
  report: Report,
  language: Language,
): FileResponse {
  const translate = createTranslate(language);
  return {
    contentType: XLSX_CONTENT_TYPE,
    fileName: `${report.fileName}.xlsx`,
    createContent: () =>
      writeWorkbook([
        buildTableSheet(report.title, report),
        buildSummarySheet(translate('Sommaire', 'Summary'), [
          { label: translate('Service', 'Department'), type: 'text', value: department.name },
          { label: translate('Rapport', 'Report'), type: 'text', value: report.title },
          { label: translate('Portée', 'Scope'), type: 'text', value: report.scopeName },
          { label: translate('Du', 'From'), type: 'date', value: report.from },
          { label: translate('Au', 'To'), type: 'date', value: report.to },
          ...report.figures,
        ]),
      ]),
  };
}
