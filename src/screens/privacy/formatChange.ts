import type { AuditEvent } from '../../services/auditLog';

/** Both values of an update, and the only value of a creation or a deletion. */
export function formatChange(
  { before, after }: AuditEvent['changes'][number],
  action: AuditEvent['action'],
): string {
  return action === 'updated' ? `${before ?? '—'} → ${after ?? '—'}` : (after ?? before ?? '');
}
