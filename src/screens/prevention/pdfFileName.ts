/** Keeps letters and digits only, since `subject` is free text. */
export function buildPdfFileName(documentName: string, subject: string): string {
  return `${documentName} - ${subject
    .replace(/[^0-9a-zà-ÿœ]+/gi, ' ')
    .trim()
    .slice(0, 80)}.pdf`;
}
