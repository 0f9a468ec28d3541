import type { Language } from '../../db/schema.generated.ts';
import type { MailMessage } from '../../mail/mailer.ts';
import { getAlertKind } from './kindRegistry.ts';
import type { AlertRow } from './queries.ts';
import type { Alert } from './schemas.ts';

export function renderAlertRow(row: AlertRow, language: Language): Alert {
  const kind = getAlertKind(row.kind);
  const { title, body, path } = kind.renderAlert(row.refId, row.parameters, language);
  return { ...row, category: kind.category, title, message: body, path };
}

export function composeAlertMail(
  language: Language,
  { title, message, path }: Alert,
  { departmentName, publicUrl }: { departmentName: string; publicUrl: string },
): Omit<MailMessage, 'to'> {
  const linkLabel = { fr: 'Répondez dans Tocsin :', en: 'Answer in Tocsin:' }[language];
  return {
    subject: `${title} · ${departmentName}`,
    text: `${message}\n\n${linkLabel} ${publicUrl}${path}`,
  };
}
