export async function prefetchPpe(): Promise<void> {}
