export const prevention = {};
