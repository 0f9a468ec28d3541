export const TARGET_TYPES = ['asset', 'ppe', 'building', 'water_point'] as const;
/** From the least to the most severe. */
export const INSPECTION_RESULTS = ['pass', 'deficiency', 'fail'] as const;
export const SEVERITIES = ['minor', 'major'] as const;
export const SEVERITY_TONES = { minor: 'warning', major: 'error' } as const;

export const RESULT_APPEARANCES = {
  pass: { tone: 'success', icon: 'check' },
  deficiency: { tone: 'warning', icon: 'alert-outline' },
  fail: { tone: 'error', icon: 'close' },
  none: { tone: 'neutral', icon: 'minus-circle-outline' },
} as const;

export const TARGET_ICONS = {
  asset: 'fire-truck',
  ppe: 'hard-hat',
  building: 'office-building-outline',
  water_point: 'fire-hydrant',
} as const;
