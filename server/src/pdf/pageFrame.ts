import type { Content, PageOrientation } from 'pdfmake/interfaces.js';
import type { DepartmentContext } from '../context.ts';
import type { Language } from '../db/schema.generated.ts';
import { formatDate } from '../time/formatting.ts';
import { getToday } from '../time/today.ts';
import { PAGE_MARGIN, PDF_COLORS, type PdfDocument } from './document.ts';

const MESSAGES = {
  fr: { createdOn: 'Produit le', pageNumberTemplate: 'Page {page} de {pageCount}' },
  en: { createdOn: 'Created on', pageNumberTemplate: 'Page {page} of {pageCount}' },
};

interface FramedDocument {
  language: Language;
  title: string;
  subtitle?: string;
  orientation?: PageOrientation;
  /** May use the styles `heading` and `secondary`. */
  content: Content[];
}

/** A Letter document with the department and title on top, and page numbers in each footer. */
export function buildFramedDocument(
  context: DepartmentContext,
  { language, title, subtitle = '', orientation, content }: FramedDocument,
): PdfDocument {
  const departmentName = context.department.name;
  const { createdOn, pageNumberTemplate } = MESSAGES[language];
  const today = formatDate(getToday(context), language);
  return {
    info: { title, author: departmentName, creator: 'Tocsin' },
    language: `${language}-CA`,
    pageOrientation: orientation,
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN + 8],
    pageFooter: {
      text: `${departmentName} · ${title} · ${createdOn} ${today}`,
      pageNumberTemplate,
    },
    styles: {
      heading: { fontSize: 11, bold: true, margin: [0, 14, 0, 6] },
      secondary: { color: PDF_COLORS.secondaryText },
    },
    content: [
      { text: departmentName, bold: true, fontSize: 10, color: PDF_COLORS.primary },
      { text: title, bold: true, fontSize: 20, margin: [0, 2, 0, 2] },
      { text: subtitle, style: 'secondary', fontSize: 10, margin: [0, 0, 0, 14] },
      ...content,
    ],
  };
}
