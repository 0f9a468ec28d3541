export async function seedShifts(): Promise<void> {}
