import type { Column, Content, TableCell } from 'pdfmake/interfaces.js';
import type { Language } from '../../db/schema.generated.ts';
import { PDF_COLORS, ROW_TABLE_LAYOUT } from '../../pdf/document.ts';
import { formatDate } from '../../time/formatting.ts';
import type { Deficiency } from '../inspections/deficiencySchemas.ts';
import type { Member } from '../members/schemas.ts';
import { NOTICE_MESSAGES } from './noticeMessages.ts';
import type { Building } from './schemas.ts';
import { formatFullAddress } from './service.ts';

export type NoticeItem = Deficiency & { photoDataUrl?: string };

interface Notice {
  building: Building;
  items: NoticeItem[];
  author: Member;
  language: Language;
}

function buildAddressBlock(label: string, name: string, address: string): Column {
  return {
    stack: [{ text: label, style: 'secondary' }, { text: name, bold: true }, address],
    fontSize: 10,
  };
}

function buildItemRow(item: NoticeItem, index: number, language: Language): TableCell[] {
  const stack: Content[] = [
    { text: item.item || NOTICE_MESSAGES[language].generalDeficiency, bold: true },
    item.description,
  ];
  if (item.photoDataUrl) stack.push({ image: item.photoDataUrl, fit: [140, 105], marginTop: 4 });
  return [
    String(index + 1),
    { stack },
    item.codeReference,
    formatDate(item.foundOn, language),
    { text: item.deadline ? formatDate(item.deadline, language) : '–', bold: true },
  ];
}

function buildSignatureBlock(lines: (string | null)[]): Column {
  const rule = { x1: 0, y1: 0, x2: 220, y2: 0, lineWidth: 0.5, lineColor: PDF_COLORS.text };
  return {
    stack: [
      { canvas: [{ type: 'line', ...rule }], marginBottom: 4 },
      ...lines.filter(line => line !== null),
    ],
  };
}

export function buildNoticeContent({ building, items, author, language }: Notice): Content[] {
  const messages = NOTICE_MESSAGES[language];
  const address = formatFullAddress(building);
  const ownerName = building.ownerName || messages.unnamedOwner;
  return [
    {
      columns: [
        buildAddressBlock(messages.recipient, ownerName, building.ownerAddress || address),
        buildAddressBlock(messages.building, building.name, address),
      ],
      columnGap: 16,
    },
    { text: messages.introduction, fontSize: 10, margin: [0, 20, 0, 12] },
    {
      layout: ROW_TABLE_LAYOUT,
      table: {
        headerRows: 1,
        widths: [18, '*', 80, 84, 88],
        body: [
          messages.columns.map(text => ({ text, bold: true })),
          ...items.map((item, index) => buildItemRow(item, index, language)),
        ],
      },
    },
    {
      unbreakable: true,
      stack: [
        { text: messages.closing, fontSize: 10, margin: [0, 16, 0, 48] },
        {
          columns: [
            buildSignatureBlock([author.displayName, author.email]),
            buildSignatureBlock([messages.receipt]),
          ],
        },
      ],
    },
  ];
}
