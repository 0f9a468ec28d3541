export const PAY_FREQUENCIES = ['weekly', 'biweekly', 'semimonthly', 'monthly'] as const;
export const PAY_CODE_FIELDS = ['stationPayCode', 'onCallPayCode', 'trainingPayCode'] as const;

export const HOURS_CATEGORIES = [
  'stationHours',
  'onCallHours',
  'incidentHours',
  'trainingHours',
  'otherActivityHours',
] as const;

export const ENTRY_ICONS = {
  shift: 'fire-station',
  on_call: 'phone-in-talk-outline',
  training: 'school-outline',
  incident: 'fire-truck',
  other_activity: 'account-group-outline',
} as const;

export const TIMESHEET_STATUS_APPEARANCES = {
  unconfirmed: { tone: 'neutral', icon: 'clock-outline' },
  changed: { tone: 'warning', icon: 'alert-outline' },
  confirmed: { tone: 'success', icon: 'check' },
} as const;
