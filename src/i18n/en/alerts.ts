import type { alerts as french } from '../fr/alerts';

export const alerts: typeof french = {
  title: 'Alerts',
  emptyTitle: 'No alerts',
  emptyMessage: 'Replacement offers, schedule changes and due dates will appear here.',
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  resolved: 'No action needed',
  markAllRead: 'Mark all as read',
  notificationSettings: 'Notification settings',
  today: 'Today',
  yesterday: 'Yesterday',
  newOffer: 'New offer received',
  open: 'Open',
  enable: 'Turn on',
  reminderTitle: 'Your shift is coming up',
  channels: {
    offers: 'Replacement offers',
    replacements: 'Replacement updates',
    schedule: 'Schedule',
    equipment: 'Equipment',
    training: 'Training',
    prevention: 'Prevention',
    reminders: 'Shift reminder',
    backgroundService: 'Background delivery',
  },
  offer: {
    accept: 'Accept',
    decline: 'Decline',
    acceptedTitle: 'Replacement accepted',
    acceptedBody: 'This shift is now on your schedule.',
    failedBody: 'Your answer was not confirmed. Tap to see the request.',
  },
  permission: {
    request: 'Get a notification as soon as a shift is offered to you.',
    denied: 'Notifications are off',
    deviceHint: 'You could miss an offer.',
    browserHint: 'Allow them in the site settings, beside the address.',
    openSettings: 'Settings',
  },
  backgroundService: {
    proposalTitle: 'Get offers even when Tocsin is closed?',
    description:
      'Tocsin stays connected, shows a quiet notification and uses a little more battery.',
    dismiss: 'No thanks',
    runningTitle: 'Listening for offers',
  },
  test: {
    title: 'Test notification',
    body: 'Replacement offers will appear like this.',
  },
};
