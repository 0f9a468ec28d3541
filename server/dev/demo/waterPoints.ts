export async function seedWaterPoints(): Promise<void> {}
