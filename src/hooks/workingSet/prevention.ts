export async function prefetchPrevention(): Promise<void> {}
