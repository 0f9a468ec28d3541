export const replacements = {};
