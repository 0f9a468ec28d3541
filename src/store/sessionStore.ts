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

export const useSessionStore = create<StoredSession & { isRestored: boolean }>()(
  persist(
    (): StoredSession & { isRestored: boolean } => ({
      customServerUrl: null,
      account: null,
      selectedDepartmentId: null,
      isRestored: false,
    }),
    {
      name: 'session',
      storage: createDeviceStorage<StoredSession>(),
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
export function storeAccount(
  account: Account,
  departmentId: string | null = useSessionStore.getState().selectedDepartmentId,
): void {
  const departmentIds = account.memberships.map(({ department }) => department.id);
  const selectedDepartmentId =
    departmentIds.find(id => id === departmentId) ?? departmentIds[0] ?? null;
  // An unchanged membership keeps its identity, since almost every component subscribes to it.
  useSessionStore.setState(state => ({
    account: replaceEqualDeep(state.account, account),
    selectedDepartmentId,
  }));
}
