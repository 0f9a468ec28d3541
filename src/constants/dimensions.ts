export const RADIUS = { control: 12, card: 14, sheet: 20, capsule: 999 };
export const TOUCH_TARGET = { standard: 48, field: 56 };
export const BREAKPOINTS = { medium: 600, twoColumns: 768, expanded: 1024, table: 1180 };
