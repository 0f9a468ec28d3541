export async function prefetchTraining(): Promise<void> {}
