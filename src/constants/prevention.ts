export const PREVENTION_TABS = ['buildings', 'water-points', 'plans'] as const;

export const RISK_LEVELS = ['low', 'medium', 'high', 'very_high'] as const;
export const RISK_APPEARANCES = {
  low: { tone: 'neutral', icon: 'gauge-empty' },
  medium: { tone: 'neutral', icon: 'gauge-low' },
  high: { tone: 'warning', icon: 'gauge' },
  very_high: { tone: 'error', icon: 'gauge-full' },
} as const;

export const BUILDING_USES = [
  'residential',
  'care',
  'assembly',
  'commercial',
  'industrial',
  'agricultural',
  'other',
] as const;
export const BUILDING_USE_ICONS = {
  residential: 'home-outline',
  care: 'hospital-building',
  assembly: 'account-group-outline',
  commercial: 'storefront-outline',
  industrial: 'factory',
  agricultural: 'barn',
  other: 'office-building-outline',
} as const;

export const WATER_POINT_KINDS = ['dry_hydrant', 'hydrant', 'pond', 'tank'] as const;
export const WATER_POINT_ICONS = {
  dry_hydrant: 'pipe',
  hydrant: 'fire-hydrant',
  pond: 'water',
  tank: 'storage-tank',
} as const;

export const WATER_POINT_STATUSES = ['usable', 'restricted', 'out_of_service'] as const;
export const WATER_POINT_STATUS_APPEARANCES = {
  usable: { tone: 'success', icon: 'check' },
  restricted: { tone: 'warning', icon: 'alert-outline' },
  out_of_service: { tone: 'error', icon: 'cancel' },
} as const;

/** In reading order: what endangers people comes first. */
export const PLAN_SECTIONS = [
  { name: 'hazards', icon: 'alert-rhombus-outline' },
  { name: 'occupants', icon: 'human-wheelchair' },
  { name: 'access', icon: 'key-outline' },
  { name: 'utilities', icon: 'flash-off-outline' },
  { name: 'protection', icon: 'sprinkler-fire' },
  { name: 'construction', icon: 'wall' },
  { name: 'waterSupply', icon: 'water-outline' },
  { name: 'tactics', icon: 'fire-truck' },
] as const;
