export const waterPoints = {};
