import type { leaves as french } from '../fr/leaves';

export const leaves: typeof french = {
  title: 'Leave',
  leave: 'Leave',
  dayCount_one: '{{count}}\u00a0day',
  dayCount_other: '{{count}}\u00a0days',
  returnDate: 'back on {{date}}',
  privateReason: 'Private reason',
  requestDate: 'Request date',
  pendingGroup: 'Awaiting approval',
  tabs: { upcoming: 'Upcoming', history: 'History' },
  emptyTitles: { upcoming: 'No upcoming leave', history: 'No past leave' },
  emptyMessages: {
    upcoming:
      'Choose your dates: once the leave is approved, your shifts are offered to colleagues.',
    history: 'Leave that is over, refused or cancelled appears here.',
  },
  statuses: {
    pending: 'Pending',
    approved: 'Approved',
    refused: 'Refused',
    cancelled: 'Cancelled',
  },
  decidedBy: {
    approved: 'Approved the leave',
    refused: 'Refused the leave',
    cancelled: 'Cancelled the leave',
  },
  actions: { approve: 'Approve', refuse: 'Refuse', cancel: 'Cancel the leave' },
  confirmations: {
    cancel: {
      title: 'Cancel this leave?',
      message:
        'Its open replacement requests end. A shift that was already accepted stays with the replacement.',
      confirm: 'Confirm the cancellation',
      keep: 'Keep the leave',
    },
    refuse: {
      title: 'Refuse this leave?',
      message: '{{name}} keeps their shifts, and is notified.',
      confirm: 'Refuse the leave',
      keep: 'Decide later',
    },
  },
  shifts: {
    title: 'Affected shifts',
    none: 'No upcoming shift during this leave.',
    hints: {
      pending: 'Once approved, each affected shift is offered to eligible members.',
      approved: 'A shift stays on the schedule until someone accepts it.',
    },
  },
  form: {
    title: 'Request leave',
    member: 'Member',
    submit: 'Send the request',
    sent: 'Request sent to the officers',
  },
  errors: {
    leave_closed: 'This leave has already been handled',
    leave_in_past: 'These dates are in the past',
    leave_overlap: 'Another leave already covers one of these dates',
  },
};
