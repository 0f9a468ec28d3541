import type { availabilityDeadlines as french } from '../fr/availabilityDeadlines';

export const availabilityDeadlines: typeof french = {
  title: 'Availability requests',
  detailTitle: 'Availability request',
  manage: 'Manage',
  add: 'Request availability',
  submit: 'Notify the members',
  sent_one: 'Request sent to {{count}} member',
  sent_other: 'Request sent to {{count}} members',
  edit: 'Change the deadline',
  dueDate: 'Deadline',
  dueDateHint: 'Without an answer, a reminder goes out three days before, then on the day.',
  due: 'Deadline: {{date}}',
  overdue: 'Due since {{date}}',
  emptyTitle: 'No request in progress',
  emptyMessage:
    'Set a period and a deadline. Part-time members are notified, and you see who has not answered.',
  noMemberTitle: 'No part-time member',
  noMemberMessage: 'Only the station’s part-time members need to answer.',
  received: 'Answers received',
  progress: '{{answerCount}} of {{memberCount}}',
  unansweredCount_zero: 'Everyone has answered',
  unansweredCount_one: '{{count}} answer missing',
  unansweredCount_other: '{{count}} answers missing',
  answers: { none: 'No answer', entered: 'Entered, not confirmed', confirmed: 'Confirmed' },
  textMember: 'Text {{name}}',
  remind_one: 'Remind {{count}} member',
  remind_other: 'Remind {{count}} members',
  reminded: 'Today’s reminder is sent',
  deleteTitle: 'Delete this request?',
  deleteMessage: 'Reminders stop. Availability that was already entered is kept.',
  notice: {
    title: 'To fill in: {{period}}',
    open: 'Fill in',
    confirm: 'I’m done',
    confirmed: 'Your availability is confirmed',
  },
  errors: {
    availability_deadline_overlap:
      'Another request for this station already covers one of these dates',
    invalid_availability_deadline:
      'The deadline must be between today and the first day of the period',
  },
};
