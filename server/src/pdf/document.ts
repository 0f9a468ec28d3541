import type { TDocumentDefinitions } from 'pdfmake/interfaces.js';

export const PDF_CONTENT_TYPE = 'application/pdf';
export const PAGE_MARGIN = 40;

export const PDF_COLORS = {
  primary: '#D7141A',
  text: '#222222',
  secondaryText: '#5F6368',
  divider: '#E4E4E7',
  fill: '#F1F1F2',
  success: '#17703A',
  warning: '#8A5300',
  error: '#B3141A',
  info: '#1A56B8',
  infoSecondary: '#9CC0FF',
};

/** The `layout` of a table with shaded header rows and a thin line under each row. */
export const ROW_TABLE_LAYOUT = 'rows';

/**
 * A pdfmake document that is sent to another process, so it cannot contain a function. Images are
 * data URLs: file paths and other URLs are refused.
 */
export interface PdfDocument extends Omit<TDocumentDefinitions, 'footer'> {
  /** `pageNumberTemplate` contains the placeholders `{page}` and `{pageCount}`. */
  pageFooter?: { text: string; pageNumberTemplate: string };
}
