import type { Content, TableCell } from 'pdfmake/interfaces.js';
import type { Language } from '../../db/schema.generated.ts';
import { PDF_COLORS, ROW_TABLE_LAYOUT } from '../../pdf/document.ts';
import { formatFullAddress } from '../buildings/service.ts';
import { formatWaterPointName } from '../waterPoints/messages.ts';
import { PLAN_MESSAGES } from './messages.ts';
import { planSectionsSchema, type NearbyWaterPoint, type ResponsePlan } from './schemas.ts';

function buildSectionTable(plan: ResponsePlan, language: Language): Content[] {
  const messages = PLAN_MESSAGES[language];
  const contactLines = plan.contacts.map(({ name, role, phone }) =>
    [name, role, phone].filter(Boolean).join(' · '),
  );
  const sections: { label: string; text: string; color?: string }[] = [
    ...planSectionsSchema.keyof().options.map(name => ({
      label: messages.sections[name],
      text: plan[name],
      color: name === 'hazards' ? PDF_COLORS.error : undefined,
    })),
    { label: messages.contacts, text: contactLines.join('\n') },
    {
      label: messages.linkedBuildings,
      text: plan.linkedBuildings.map(formatFullAddress).join('\n'),
    },
    { label: messages.files, text: plan.files.map(file => file.fileName).join('\n') },
  ];
  const body = sections
    .filter(({ text }) => text !== '')
    .map(({ label, text, color }) => [
      { text: label, bold: true, color },
      { text, color },
    ]);
  if (body.length === 0) return [];
  return [{ layout: ROW_TABLE_LAYOUT, fontSize: 10, table: { widths: [130, '*'], body } }];
}

function buildWaterPointRow(point: NearbyWaterPoint, language: Language): TableCell[] {
  const numberFormat = new Intl.NumberFormat(`${language}-CA`);
  return [
    { text: formatWaterPointName(point, language), bold: true },
    point.address,
    `${numberFormat.format(point.distanceMetres)} m`,
    point.flowLpm === null
      ? PLAN_MESSAGES[language].unknownFlow
      : `${numberFormat.format(point.flowLpm)} L/min (${point.flowClass})`,
    point.volumeLitres === null ? '–' : `${numberFormat.format(point.volumeLitres)} L`,
  ];
}

function buildWaterPointTable(points: NearbyWaterPoint[], language: Language): Content[] {
  if (points.length === 0) return [];
  const { waterPoints, waterPointColumns } = PLAN_MESSAGES[language];
  const body = [
    waterPointColumns.map(text => ({ text, bold: true })),
    ...points.map(point => buildWaterPointRow(point, language)),
  ];
  return [
    { text: waterPoints, style: 'heading' },
    { layout: ROW_TABLE_LAYOUT, table: { headerRows: 1, widths: [130, '*', 70, 84, 60], body } },
  ];
}

export function buildPlanContent(plan: ResponsePlan, language: Language): Content[] {
  return [
    ...buildSectionTable(plan, language),
    ...buildWaterPointTable(plan.nearestWaterPoints, language),
  ];
}
