export const MAX_CODE_LENGTH = 500;

/** The app path in one of our labels. Its host is ignored, so that labels outlast a server's move. */
export function parseLabelPath(code: string): string | undefined {
  return /\/(assets|ppe)\/[\da-f-]{36}$/.exec(code.toLowerCase())?.[0];
}

export function normalizeSerial(serial: string): string {
  return serial.replace(/[ -]/g, '').toUpperCase();
}
