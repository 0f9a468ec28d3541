export async function prefetchReplacements(): Promise<void> {}
