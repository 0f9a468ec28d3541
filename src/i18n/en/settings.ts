import type { settings as french } from '../fr/settings';

export const settings: typeof french = {
  title: 'Settings',
  preferences: 'Preferences',
  account: 'Account',
  language: 'Language',
  theme: 'Theme',
  themes: { automatic: 'Automatic', light: 'Light', dark: 'Dark' },
  allSent: 'Everything is sent',
  unsentCount_one: '{{count}} item to send',
  unsentCount_other: '{{count}} items to send',
  signOut: 'Sign out',
  version: 'Tocsin, version {{version}}',
  dictation: {
    title: 'Dictation',
    available: 'Microphone button in notes',
    downloadable: 'The language downloads on first use',
    denied: 'Microphone access is denied',
    unsupported: 'Not available on this device',
  },
  notifications: {
    title: 'Notifications',
    permissions: {
      granted: 'On',
      denied: 'Off',
      undetermined: 'Not turned on yet',
      unavailable: 'Not available in this browser',
    },
    unavailableHint:
      'This browser does not show notifications. On iPhone and iPad, add Tocsin to the home screen first.',
    categoriesTitle: 'Notify me on this device',
    categories: {
      offers: 'Shifts offered to you',
      replacements: 'Filled or expired requests',
      schedule: 'Assignments and changes',
      equipment: 'Maintenance, inspections and PPE',
      training: 'Certifications to renew',
      prevention: 'Buildings and water points',
    },
    reminderLead_one: '{{count}} hour before',
    reminderLead_other: '{{count}} hours before',
    emailHint:
      'Every alert stays visible in Tocsin. An offer that you have not opened after one minute is also emailed to you.',
    sendTest: 'Test notifications',
  },
  devices: {
    title: 'Signed-in devices',
    current: 'This device',
    unnamed: 'Unnamed device',
    lastUsed: 'Active on {{time}}',
    revoke: 'Sign out {{name}}',
    revokeTitle: 'Sign out {{name}}?',
    revokeMessage:
      'That device will stop getting notifications and will need a new code to sign in.',
    revokeConfirm: 'Sign out device',
  },
};
