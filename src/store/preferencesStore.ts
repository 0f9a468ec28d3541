import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Language } from '../i18n';
import { createDeviceStorage } from './deviceStorage';

export type ThemePreference = 'automatic' | 'light' | 'dark';

interface Preferences {
  language: Language;
  /** Set until the server has stored the language in the member's profile. */
  pendingLanguageChange: { memberId: string; language: Language } | null;
  theme: ThemePreference;
  /** The station filter of each member who used this device. Null means all stations. */
  stationIdsByMember: Record<string, string | null>;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: 'fr',
      pendingLanguageChange: null,
      theme: 'automatic',
      stationIdsByMember: {},
    }),
    {
      name: 'preferences',
      storage: createDeviceStorage(),
      skipHydration: true,
    },
  ),
);
