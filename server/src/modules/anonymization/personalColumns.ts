/** Values by column, with the database's names. */
export type ColumnValues = Record<string, string | null>;

/** By table, what the member's own rows and their audit events are overwritten with. */
export const PRIVATE_VALUES = [
  { tableName: 'assignments', memberColumn: 'member_id', values: { override_reason: null } },
  { tableName: 'certifications', memberColumn: 'member_id', values: { document_key: null } },
  { tableName: 'leaves', memberColumn: 'member_id', values: { reason: '' } },
  { tableName: 'member_documents', memberColumn: 'member_id', values: { title: '' } },
  { tableName: 'replacement_requests', memberColumn: 'requester_id', values: { reason: '' } },
] as const;

export const CLEARED_PROFILE: ColumnValues = {
  account_id: null,
  email: null,
  phone: null,
  employee_number: null,
  hire_date: null,
  rank_date: null,
  photo_key: null,
  invited_at: null,
};

/**
 * The text and jsonb columns, in any table, into which a member's name is typed or copied.
 * Addresses and building owners are left out: they describe a property, not a member.
 */
export const FREE_TEXT_COLUMNS = [
  'access_notes',
  'checklist',
  'description',
  'evaluation',
  'file_name',
  'instructor',
  'item',
  'location',
  'notes',
  'override_reason',
  'parameters',
  'performed_by',
  'reason',
  'resolution',
  'tactics',
  'target_name',
  'title',
];
