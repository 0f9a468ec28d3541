import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createDeviceStorage } from './deviceStorage';

interface DictationPreference {
  isEnabled: boolean;
}

export const useDictationStore = create<DictationPreference>()(
  persist((): DictationPreference => ({ isEnabled: true }), {
    name: 'dictation',
    storage: createDeviceStorage(),
    skipHydration: true,
  }),
);
