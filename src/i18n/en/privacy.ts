import type { privacy as french } from '../fr/privacy';

export const privacy: typeof french = {
  departmentData: 'Oversight and data',
  auditLog: {
    title: 'Audit log',
    description: 'Who changed what, and when',
    member: 'Member',
    recordType: 'Record type',
    all: 'All',
    change: '{{label}}: {{values}}',
    emptyValue: '(empty)',
    showHistory: 'Show its whole history',
    recordHistory: 'History of one record',
    emptyTitle: 'No changes',
    emptyMessage: 'Widen the period or remove a filter.',
  },
  exports: {
    department: {
      title: 'Export all data',
      description: 'Tables, photos and documents (ZIP)',
      fileName: 'tocsin-department',
    },
    own: {
      title: 'Export my data',
      description: 'Profile, hours and documents (ZIP)',
      fileName: 'tocsin-my-data',
    },
  },
  anonymize: {
    action: 'Anonymize',
    title: 'Anonymize {{name}}?',
    message:
      'Their name, employee number, contact details, photo, documents and reasons will be erased, from the audit log too. Their hours stay in the totals. Export their last pay period first: this cannot be undone.',
    confirm: 'Anonymize permanently',
    pending: 'Anonymizing…',
    done: 'Profile anonymized',
    notice: 'This profile is anonymized. Its hours stay in the totals.',
  },
  errors: {
    member_anonymized: 'An anonymized profile can no longer be changed',
    member_still_active: 'Deactivate this member before anonymizing them',
  },
};
