export async function seedBuildings(): Promise<void> {}
