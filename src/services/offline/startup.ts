import { getPlatform } from '../../platform';
import { useQueueStore } from '../../store/queueStore';
import { storeAccount, useSessionStore, type Account } from '../../store/sessionStore';
import { sendPendingRevocation } from '../session';
import { clearAccessToken } from '../tokens';
import { monitorConnection } from './connection';
import { deleteDownloadedFiles } from './fileLane';
import { getOwnerKey } from './owner';
import { reloadQueue } from './queueStorage';
import { deleteReadCache, openReadCache } from './readCache';
import type { TabMessage } from './tabMessages';

type SessionState = ReturnType<typeof useSessionStore.getState>;

function openOwnerData(): Promise<void> {
  const owner = getOwnerKey();
  openReadCache(owner);
  useQueueStore.setState({ owner, entries: [] });
  return reloadQueue().catch(getPlatform().reportError);
}

function listMemberIds(account: Account | null): string[] {
  return account?.memberships.map(({ member }) => member.id) ?? [];
}

function handleSessionChange(session: SessionState, previous: SessionState): void {
  if (!session.isRestored) return;
  if (getOwnerKey() !== useQueueStore.getState().owner) void openOwnerData();

  const memberIds = listMemberIds(session.account);
  const hasLostAccess = listMemberIds(previous.account).some(id => !memberIds.includes(id));
  if (hasLostAccess) {
    getPlatform()
      .tileStorage.deleteLayers(() => true)
      .catch(getPlatform().reportError);
    Promise.all([deleteReadCache(), deleteDownloadedFiles()]).catch(getPlatform().reportError);
  }
}

function handleTabMessage(text: string): void {
  const message = JSON.parse(text) as TabMessage;
  if (message.type === 'queueChanged') reloadQueue().catch(getPlatform().reportError);
  if (message.type !== 'sessionChanged') return;
  // Tabs share the refresh cookie, so they must all show the account that it belongs to.
  clearAccessToken();
  if (message.account) storeAccount(message.account);
  else useSessionStore.setState({ account: null });
}

export async function startOfflineSupport(): Promise<void> {
  const { tabs, reportError } = getPlatform();
  monitorConnection();
  useSessionStore.subscribe(handleSessionChange);
  tabs.subscribeToMessages(handleTabMessage);
  sendPendingRevocation().catch(reportError);
  await openOwnerData();
}
