import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { NotificationPermission } from '../platform/notifications';
import type { Schemas } from '../services/apiTypes';
import { createDeviceStorage } from './deviceStorage';

interface NotificationPreferences {
  mutedCategories: Schemas['AlertCategory'][];
  /** 0 turns shift reminders off. */
  reminderLeadHours: number;
  /** Null until the member answers the proposal. */
  isBackgroundServiceEnabled: boolean | null;
}

export const useNotificationStore = create<NotificationPreferences>()(
  persist(
    (): NotificationPreferences => ({
      mutedCategories: [],
      reminderLeadHours: 2,
      isBackgroundServiceEnabled: null,
    }),
    { name: 'notifications', storage: createDeviceStorage(), skipHydration: true },
  ),
);

interface NotificationStatus {
  permission?: NotificationPermission;
  /** The path of a tapped notification, until the navigator has opened it. */
  pendingPath?: string;
}

export const useNotificationStatusStore = create<NotificationStatus>()(() => ({}));

export function hasNotificationPermission(): boolean {
  return useNotificationStatusStore.getState().permission === 'granted';
}
