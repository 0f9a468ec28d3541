import { getMembership, getServerUrl, useSessionStore } from '../../store/sessionStore';

/** Identifies the server, account and department that stored data belongs to. */
export function getOwnerKey(): string | undefined {
  const { account } = useSessionStore.getState();
  const membership = getMembership();
  if (!account || !membership) return undefined;
  return [getServerUrl(), account.id, membership.department.id].join('|');
}
