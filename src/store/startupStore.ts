import { create } from 'zustand';

/** `hasPrefetched` is true once the queries of the initial screen have settled. */
export const useStartupStore = create(() => ({ hasPrefetched: false }));
