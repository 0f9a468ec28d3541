import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { NotificationPermission } from '../platform/notifications';
import type { Schemas } from '../services/apiTypes';
import { createDeviceStorage } from './deviceStorage';

export interface NotificationPreferences {
  mutedCategories: Schemas['AlertCategory'][];
  /** 0 turns shift reminders off. */
  reminderLeadHours: number;
  /** Null until the member answers the proposal. */
  isBackgroundServiceEnabled: boolean | null;
}

interface StoredNotificationState {
  preferences: NotificationPreferences;
  pushToken: string;
  /** The latest alerts that reached this device. A repeat of one is not displayed. */
  receivedAlertIds: string[];
}

export const useNotificationStore = create<StoredNotificationState>()(
  persist(
    (): StoredNotificationState => ({
      preferences: { mutedCategories: [], reminderLeadHours: 2, isBackgroundServiceEnabled: null },
      pushToken: createUuid(),
      receivedAlertIds: [],
    }),
    { name: 'notifications', storage: createDeviceStorage(), skipHydration: true },
  ),
);

export function updateNotificationPreferences(changes: Partial<NotificationPreferences>): void {
  useNotificationStore.setState(({ preferences }) => ({
    preferences: { ...preferences, ...changes },
  }));
}

interface NotificationStatus {
  permission?: NotificationPermission;
  /** The path of a tapped notification, until the navigator has opened it. */
  pendingPath?: string;
}

export const useNotificationStatusStore = create<NotificationStatus>()(() => ({}));

export function hasNotificationPermission(): boolean {
  return useNotificationStatusStore.getState().permission === 'granted';
}
