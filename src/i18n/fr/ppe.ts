export const ppe = {};
