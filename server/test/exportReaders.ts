import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readSheet } from 'read-excel-file/node';

/** The text of each page, with every run of white space reduced to one space. */
export async function readPdfPages(content) {
  const document = await getDocument({ data: new Uint8Array(content) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    pages.push(
      items
        .map(item => item.str + (item.hasEOL ? ' ' : ''))
        .join('')
        .replaceAll(/\s+/g, ' '),
    );
  }
  await document.destroy();
  return pages;
}

/** The first sheet's rows and totals, keyed by column label. */
export async function readWorkbookTable(content) {
  const [labels, ...sheetRows] = await readSheet(content);
  const records = sheetRows
    .filter(cells => cells.some(cell => cell !== null))
    .map(cells => Object.fromEntries(labels.map((label, index) => [label, cells[index]])));
  const totals = records.find(record => record[labels[0]] === 'Total');
  return { rows: records.filter(record => record !== totals), totals };
}
