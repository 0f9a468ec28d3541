import type { calendarFeed as french } from '../fr/calendarFeed';

export const calendarFeed: typeof french = {
  title: 'Personal calendar',
  description: 'Your shifts in your own calendar',
  introduction:
    'A private link adds your published shifts to Calendar, Google Calendar or Outlook, and keeps them up to date.',
  create: 'Create my link',
  created: 'Your link is ready',
  createdHint: 'Subscribe now: it will not be shown again.',
  subscribe: 'Subscribe',
  deviceCalendar: 'This device’s calendar',
  deviceCalendarHint: 'iPhone, iPad, Mac or Outlook',
  google: 'Google Calendar',
  googleHint: 'Android or a Google account',
  copy: 'Copy the link',
  share: 'Copy or send the link',
  otherHint: 'For any other calendar',
  copied: 'Link copied',
  link: 'Your private link',
  active: 'Link active since {{date}}',
  activeHint: 'It is shown only when created. If you have lost it, create a new one.',
  privacy:
    'Anyone with this link can see your shifts. A calendar can take several hours to show a change, so rely on Tocsin first.',
  replace: { label: 'Create a new link', title: 'Replace your link?', confirm: 'Replace' },
  revoke: { label: 'Turn off the link', title: 'Turn off your link?', confirm: 'Turn off' },
  revocationMessage: 'Calendars subscribed to the current link will stop updating.',
};
