const EMAIL_PATTERN = /[\w.+'-]+@[\w-]+(\.[\w-]+)+/g;

interface LibraryError extends Error {
  code?: unknown;
  /** The SMTP server's reply code. */
  responseCode?: number;
}

/** An SMTP reply can quote the mail, and a PostgreSQL error of class 22 quotes the invalid value. */
function redactMessage({ message, code, responseCode }: LibraryError): string {
  if (responseCode) return `The SMTP server replied ${responseCode} (${String(code)})`;
  if (typeof code === 'string' && code.startsWith('22')) return `PostgreSQL data exception ${code}`;
  return message.replaceAll(EMAIL_PATTERN, '[email]');
}

/** A copy of `error` to log. Its other fields are left out, since they can hold row values. */
export function redactError(error: unknown): Error {
  const original = error instanceof Error ? error : new Error(String(error));
  const redacted = new Error(redactMessage(original));
  const frames = original.stack?.match(/^ {4}at .*$/gm) ?? [];
  redacted.stack = [`${original.name}: ${redacted.message}`, ...frames].join('\n');
  return redacted;
}
