import type { DepartmentContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import type { FileResponse } from '../../http/route.ts';
import { PDF_CONTENT_TYPE } from '../../pdf/document.ts';
import { buildFramedDocument } from '../../pdf/pageFrame.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { formatDate } from '../../time/formatting.ts';
import { toCalendarDate } from '../../time/zonedTime.ts';
import { RISK_LEVEL_NAMES } from '../buildings/riskLevelNames.ts';
import { formatFullAddress } from '../buildings/service.ts';
import { PLAN_MESSAGES } from './messages.ts';
import { buildPlanContent } from './pdfContent.ts';
import { getResponsePlan } from './service.ts';

export async function createPlanPdf(
  context: DepartmentContext,
  id: string,
  language: Language,
): Promise<FileResponse> {
  const plan = await getResponsePlan(context, id);
  const { documentName, updatedOn, reviewOn } = PLAN_MESSAGES[language];
  const updateDate = toCalendarDate(plan.updatedAt, context.department.timeZone);
  const summaryParts = [
    RISK_LEVEL_NAMES[plan.building.riskLevel][language],
    `${updatedOn} ${formatDate(updateDate, language)}`,
  ];
  if (plan.reviewDate) summaryParts.push(`${reviewOn} ${formatDate(plan.reviewDate, language)}`);

  const document = buildFramedDocument(context, {
    language,
    title: plan.title,
    subtitle: `${documentName} · ${formatFullAddress(plan.building)}`,
    content: [
      { text: summaryParts.join(' · '), bold: true, marginBottom: 10 },
      ...buildPlanContent(plan, language),
    ],
  });
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${documentName} ${updateDate}.pdf`,
    createContent: () => renderPdf(document),
  };
}
