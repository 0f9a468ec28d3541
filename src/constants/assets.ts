export const ASSET_KINDS = ['vehicle', 'equipment'] as const;
export const ASSET_STATUSES = ['in_service', 'out_of_service'] as const;

export const CATEGORIES_BY_KIND = {
  vehicle: ['pumper', 'tanker', 'aerial', 'rescue'],
  equipment: ['scba', 'cylinder', 'hose', 'ladder', 'power_tool'],
} as const;

export const ASSET_CATEGORIES = [...CATEGORIES_BY_KIND.vehicle, ...CATEGORIES_BY_KIND.equipment];

/** By category, or by kind for an asset that has none. */
export const ASSET_ICONS = {
  vehicle: 'car-pickup',
  pumper: 'fire-truck',
  tanker: 'tanker-truck',
  aerial: 'tow-truck',
  rescue: 'van-utility',
  equipment: 'toolbox-outline',
  scba: 'diving-scuba-tank',
  cylinder: 'gas-cylinder',
  hose: 'pipe',
  ladder: 'ladder',
  power_tool: 'engine-outline',
} as const;

export const STATUS_APPEARANCES = {
  in_service: { tone: 'success', icon: 'check' },
  out_of_service: { tone: 'error', icon: 'cancel' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
} as const;

export const DUE_APPEARANCES = {
  unscheduled: { tone: 'neutral', icon: 'calendar-blank-outline' },
  current: { tone: 'success', icon: 'check' },
  due_soon: { tone: 'warning', icon: 'clock-outline' },
  overdue: { tone: 'error', icon: 'clock-alert-outline' },
} as const;

export const EVENT_ICONS = {
  in_service: 'check',
  out_of_service: 'cancel',
  transferred: 'swap-horizontal',
  archived: 'archive-outline',
  restored: 'archive-arrow-up-outline',
} as const;
