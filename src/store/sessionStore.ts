import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { getPlatform } from '../platform';
import type { Schemas } from '../services/apiTypes';
import { createDeviceStorage } from './deviceStorage';

export type Account = Schemas['Account'];
export type Membership = Schemas['Membership'];

interface StoredSession {
  /** Set when the user replaced the build's default address. */
  customServerUrl: string | null;
  /** Kept on the device, so that the app opens without a network. Null when signed out. */
  account: Account | null;
  selectedDepartmentId: string | null;
}

const STORAGE_KEY = 'session';
const storage = createDeviceStorage<StoredSession>();

export const useSessionStore = create<StoredSession & { isRestored: boolean }>()(
  persist(
    (): StoredSession & { isRestored: boolean } => ({
      customServerUrl: null,
      account: null,
      selectedDepartmentId: null,
      isRestored: false,
    }),
    {
      name: STORAGE_KEY,
      storage,
      skipHydration: true,
      partialize: ({ customServerUrl, account, selectedDepartmentId }) => ({
        customServerUrl,
        account,
        selectedDepartmentId,
      }),
    },
  ),
);

export function selectMembership({
  account,
  selectedDepartmentId,
}: StoredSession): Membership | undefined {
  return account?.memberships.find(({ department }) => department.id === selectedDepartmentId);
}

export function getMembership(): Membership | undefined {
  return selectMembership(useSessionStore.getState());
}

export function getServerUrl(): string {
  return useSessionStore.getState().customServerUrl ?? getPlatform().defaultServerUrl;
}

/** Selects `departmentId` if the account belongs to it, and otherwise the account's first department. */
function buildSession(
  account: Account,
  departmentId: string | null = useSessionStore.getState().selectedDepartmentId,
): StoredSession {
  const departmentIds = account.memberships.map(({ department }) => department.id);
  return {
    customServerUrl: useSessionStore.getState().customServerUrl,
    account,
    selectedDepartmentId: departmentIds.find(id => id === departmentId) ?? departmentIds[0] ?? null,
  };
}

export function storeAccount(account: Account, departmentId?: string): void {
  // An unchanged membership keeps its identity, since almost every component subscribes to it.
  const sharedAccount = replaceEqualDeep(useSessionStore.getState().account, account);
  useSessionStore.setState(buildSession(sharedAccount, departmentId));
}

/** Writes to the device before the app shows the account, so that an immediate reload keeps it. */
export async function storeNewSession(account: Account): Promise<void> {
  await storage?.setItem(STORAGE_KEY, { state: buildSession(account) });
  storeAccount(account);
}
