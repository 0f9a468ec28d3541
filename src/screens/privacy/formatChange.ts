import { i18n } from '../../i18n';
import type { AuditEvent } from '../../services/auditLog';

/** Both values of an update, and the only value of a creation or a deletion. */
export function formatChange(
  { before, after }: AuditEvent['changes'][number],
  action: AuditEvent['action'],
): string {
  if (action !== 'updated') return after ?? before ?? '';
  const emptyText = i18n.t('privacy.auditLog.emptyValue');
  return `${before ?? emptyText} → ${after ?? emptyText}`;
}
