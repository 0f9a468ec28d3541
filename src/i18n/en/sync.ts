import type { sync as french } from '../fr/sync';

export const sync: typeof french = {
  title: 'Sync',
  pendingBadge: 'Not sent yet',
  view: 'View',
  superseded: '{{title}}: a more recent change was kept.',
  refusedToast: '{{title}}: refused. {{reason}}',
  banner: {
    offline: 'Offline',
    unreachable: 'Server unreachable',
    delayed: 'Sending',
    refused_one: '{{count}} entry refused',
    refused_other: '{{count}} entries refused',
    dataFromTime: 'data from {{time}}',
    dataFromDate: 'data from {{date}}',
    pendingCount: '{{count}} pending',
  },
  status: {
    offline: 'Your entries will be sent when the connection returns.',
    sending: 'Your entries stay here until they are received.',
  },
  sendAgain: 'Send again',
  pending: 'Pending',
  refused: 'Refused',
  queuedAt: 'Entered on {{dateTime}}',
  emptyTitle: 'Everything is sent',
  emptyMessage:
    'Availability, inspections, training and photos entered without a connection wait here, and are then sent automatically.',
  discard: {
    action: 'Discard',
    title: 'Discard this entry?',
    message: '“{{title}}” will be erased from this device and will never be sent.',
    confirm: 'Erase entry',
  },
  signOut: {
    title: 'Sign out?',
    message: 'This device will stop receiving your offers, and its offline data will be erased.',
    unsentWarning_one:
      '{{count}} entry has not been sent yet. It will stay on this device until you next sign in with this account.',
    unsentWarning_other:
      '{{count}} entries have not been sent yet. They will stay on this device until you next sign in with this account.',
    confirm: 'Sign me out',
    confirmAnyway: 'Sign out anyway',
  },
  update: { message: 'A new version of Tocsin is ready.', action: 'Reload' },
  errors: {
    storage_full: 'This device is out of space. Free some up, then try again',
  },
};
