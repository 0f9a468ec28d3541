/** Returns the document as JSON, whose text a test can search, and starts no process. */
export function renderPdf(document) {
  return Promise.resolve(Buffer.from(JSON.stringify(document)));
}
