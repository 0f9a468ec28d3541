import type { Content } from 'pdfmake/interfaces.js';
import { PDF_COLORS, type PdfDocument } from '../../pdf/document.ts';

export const LABELS_PER_SHEET = 14;

// Letter sheets of 4 × 1⅓ inch labels, in points.
const COLUMN_COUNT = 2;
const COLUMN_PITCH = 301.5;
const ROW_PITCH = 96;
const SHEET_MARGIN = { left: 11.25, top: 60 };
const PADDING = 10;
const QR_SIZE = 82;
const TEXT_WIDTH = 180;
const MAX_LINE_LENGTH = 36;

export interface PrintedLabel {
  url: string;
  name: string;
  serial: string;
}

function truncateText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_LINE_LENGTH
    ? `${characters.slice(0, MAX_LINE_LENGTH).join('')}…`
    : text;
}

function buildLabel(
  { url, name, serial }: PrintedLabel,
  departmentName: string,
  cellIndex: number,
): Content {
  return {
    absolutePosition: {
      x: SHEET_MARGIN.left + (cellIndex % COLUMN_COUNT) * COLUMN_PITCH + PADDING,
      y: SHEET_MARGIN.top + Math.floor(cellIndex / COLUMN_COUNT) * ROW_PITCH + PADDING,
    },
    columnGap: 6,
    columns: [
      { width: QR_SIZE, stack: [{ qr: url, eccLevel: 'M', fit: QR_SIZE }] },
      {
        width: TEXT_WIDTH,
        marginTop: 4,
        stack: [
          { text: truncateText(name), fontSize: 13, bold: true },
          { text: truncateText(serial), fontSize: 9, marginTop: 2 },
          {
            text: truncateText(departmentName),
            fontSize: 8,
            marginTop: 2,
            color: PDF_COLORS.secondaryText,
          },
        ],
      },
    ],
  };
}

export function buildSheetDocument(
  labels: PrintedLabel[],
  departmentName: string,
  skippedCount: number,
): PdfDocument {
  const content = labels.flatMap((label, index): Content[] => {
    const cellIndex = (index + skippedCount) % LABELS_PER_SHEET;
    const cell = buildLabel(label, departmentName, cellIndex);
    return cellIndex === 0 && index > 0 ? [{ text: '', pageBreak: 'before' }, cell] : [cell];
  });
  return { pageMargins: 0, content };
}
