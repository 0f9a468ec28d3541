// The exceptions to the default rule: a request that names another's record is refused.

export const PUBLIC_ROUTES = [
  'GET /health/live',
  'GET /health/ready',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'GET /calendar-feeds/{token}/shifts.ics',
];

/** Routes that any member with a declared role may call, whatever station the record is at. */
export const DEPARTMENT_WIDE_ROUTES = [
  'GET /members/{id}',
  'GET /members/{id}/upcoming-shifts',
  'GET /shift-templates/{id}',
  'GET /shifts/{id}',
  'GET /shifts/{id}/replacements',
  'GET /planning/month-pdf',
  'GET /replacements/{id}',
  'PATCH /checklists/{id}',
  'DELETE /checklists/{id}',
  'GET /assets/{id}',
  'GET /assets/{id}/events',
  'GET /assets/{id}/maintenance-records',
  'GET /labels/sheet',
  'GET /courses/{id}',
  'GET /training-sessions/{id}',
  'GET /buildings/{id}',
  'GET /water-points/{id}',
  'GET /water-points/{id}/flow-tests',
  'GET /plans/{id}',
  'GET /plans/{id}/pdf',
  'GET /street-maps/{id}/tiles/{z}/{x}/{y}',
];

/** Routes that leave out the records that the caller has no right to, instead of refusing. */
export const FILTERING_ROUTES = ['POST /alerts/acknowledge', 'GET /training-matrix'];

/** Every officer reads all activities and PPE. */
export const OFFICER_WIDE_ROUTES = [
  'GET /activities/{id}',
  'GET /ppe/{id}',
  'GET /ppe/{id}/events',
  'GET /ppe-sets/{id}',
  'GET /inspections/{id}',
];

/**
 * Writes that accept an id that the department does not have. Clients generate media keys and the
 * ids of queued writes, which are unique per department. The other ids select records to update.
 */
export const UNKNOWN_ID_FIELDS = [
  /[kK]eys?(\.0)?$/,
  /^(PUT|DELETE) \/(availability|inspections|attendance-sheets)\/\{id\} params\.id$/,
  /body\.(alertIds|resolvedDeficiencyIds)\.0$/,
];

/** Written in each private free-text field of the firefighter. */
export const PRIVATE_TEXT = 'Confidentiel';

/** The firefighter's records that only they, their officers and the administrators read. */
export const PRIVATE_RECORDS = [
  'availability',
  'leave',
  'trainingRecord',
  'certification',
  'memberDocument',
];

/** Responses in which every member's row is private. */
export const PRIVATE_LISTS = [
  '/reports/hours',
  '/reports/compliance',
  '/reports/training?from=2026-01-01',
  '/training-matrix',
  '/timesheets?date=2027-01-08',
];
