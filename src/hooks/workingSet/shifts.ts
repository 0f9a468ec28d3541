export async function prefetchShifts(): Promise<void> {}
