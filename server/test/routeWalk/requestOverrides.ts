import { ROAD_FILE } from '../testTiles.ts';

export const ASSET_FILE = 'nom;caserne\nScie 9;Caserne 1';
const REPORT_KINDS = ['hours', 'compliance', 'training', 'ppe', 'maintenance', 'prevention'];

/**
 * What a route needs beyond the required fields of its schema in order to succeed.
 * An array gives one request for each form of the route. `callerName` replaces the default caller.
 */
export function createRequestOverrides(ids) {
  const ofMember = { query: { memberId: ids.member } };
  const forMember = { body: { memberId: ids.member } };
  const inspections = [
    { body: { targetType: 'ppe', targetId: ids.ppe } },
    { params: { id: ids.unused }, body: { targetType: 'asset', targetId: ids.asset } },
  ];
  const period = { from: '2027-10-16', to: '2027-10-19' };
  const rotations = [
    {},
    {
      body: {
        pattern: 'custom',
        templateIds: undefined,
        anchorDate: period.from,
        cycleDays: 7,
        templates: [{ templateId: ids.template, dayIndexes: [0] }],
        teams: [{ teamId: ids.team, offsetDays: 0 }],
      },
    },
    {
      body: {
        pattern: 'on_call_week',
        anchorDate: period.from,
        templateIds: [ids.onCallTemplate],
        teamIds: [ids.team, ids.demoTeam],
      },
    },
  ];
  const acceptedSwap = { params: { id: ids.acceptedSwap } };
  return {
    'POST /auth/verify': { body: ids.signIn },
    'POST /auth/refresh': { body: { refreshToken: ids.refreshToken } },
    'POST /auth/sign-out': { body: { refreshToken: ids.refreshToken } },
    'PUT /ranks/order': { body: { rankIds: ids.allRanks } },
    'POST /members/{id}/invitation': { params: { id: ids.invitedMember } },
    'POST /members/{id}/reactivate': { params: { id: ids.inactiveMember } },
    'PUT /members/{id}/photo': { callerName: 'firefighter', body: { photoKey: ids.unused } },
    'POST /shifts': [
      {},
      { body: { stationId: undefined, templateId: ids.template, date: '2027-10-05' } },
    ],
    'POST /assignments': [
      { body: { memberId: ids.colleague } },
      { body: { memberId: ids.colleague, slotId: ids.slot } },
    ],
    'PATCH /assignments/{id}': { params: { id: ids.workedAssignment }, body: { hoursWorked: 5 } },
    'GET /availability': ofMember,
    'POST /availability': forMember,
    'PUT /availability/{id}': [{}, { params: { id: ids.unused }, ...forMember }],
    'POST /replacements': [
      { body: { assignmentId: ids.assignment } },
      { body: { slotId: ids.slot } },
    ],
    'POST /replacements/{id}/assign': { body: { memberId: ids.colleague } },
    'POST /replacements/{id}/reverse': { params: { id: ids.filledReplacement } },
    'POST /rotations': rotations,
    'PUT /rotations/{id}': rotations,
    'GET /planning/roster': { query: period },
    'POST /planning/shifts': { body: period },
    'POST /planning/roster': {
      body: {
        ...period,
        assignments: [
          {
            slotId: ids.slot,
            memberId: ids.officer,
            start: '2027-10-19T08:00',
            end: '2027-10-19T16:00',
          },
        ],
      },
    },
    'POST /availability-deadlines': {
      body: { startsOn: period.from, endsOn: period.to, dueOn: '2027-10-01' },
    },
    'PATCH /availability-deadlines/{id}': { body: { dueOn: '2027-01-20' } },
    'POST /availability-deadlines/{id}/confirm': {
      callerName: 'firefighter',
      otherPermittedCallerName: 'colleague',
    },
    'GET /assignments/{id}/swap-options': { callerName: 'firefighter' },
    'POST /swaps/{id}/withdraw': { callerName: 'admin' },
    'POST /swaps/{id}/approve': acceptedSwap,
    'POST /swaps/{id}/refuse': acceptedSwap,
    'POST /leaves': { body: { memberId: ids.member, startsOn: period.from, endsOn: period.to } },
    'POST /leaves/{id}/cancel': { callerName: 'firefighter' },
    'GET /calendar-feeds/{token}/shifts.ics': { params: { token: ids.calendarToken } },
    'POST /activities': { body: { start: '2027-01-08T08:00', end: '2027-01-08T10:00' } },
    'POST /me/timesheet/confirm': { body: { date: '2027-01-01', checksum: ids.timesheetChecksum } },
    'PATCH /activities/{id}': [
      { body: { notes: 'Exemple' } },
      { body: { memberIds: [ids.colleague] } },
    ],
    'POST /timesheets/lock': { body: { date: '2026-12-20' } },
    'POST /timesheets/reopen': { body: { date: '2026-12-05' } },
    'POST /members/{id}/anonymize': { params: { id: ids.inactiveMember } },
    'POST /imports': { body: { entityType: 'asset', file: new File([ASSET_FILE], 'biens.csv') } },
    'PATCH /imports/{id}': { body: { mapping: [{ key: 'name', columnIndexes: [0] }] } },
    'POST /imports/{id}/invitations': { params: { id: ids.adminImport } },
    'GET /tables/{entityType}/template': { params: { entityType: 'asset' } },
    'GET /tables/{entityType}': {
      params: { entityType: 'certification' },
      query: { format: 'csv' },
    },
    'POST /inspections': inspections,
    'PUT /inspections/{id}': inspections,
    'POST /ppe': forMember,
    'POST /ppe-events': [
      { body: { type: 'issued', memberId: ids.colleague } },
      { body: { type: 'returned', stationId: ids.station } },
    ],
    'GET /labels/sheet': { query: { targetType: 'ppe', id: ids.ppe } },
    'POST /training-sessions': { body: { stationId: ids.station } },
    'GET /training-records': [ofMember, {}],
    'GET /training-matrix': [ofMember, {}],
    'GET /certifications': [ofMember, {}],
    'POST /water-points': { body: { lat: 45.5, lng: -75.7 } },
    'POST /street-maps': { body: { file: new File([ROAD_FILE], 'rues.geojson') } },
    'GET /street-maps/{id}/tiles/{z}/{x}/{y}': { params: { z: 16, x: 18980, y: 23445 } },
    'GET /reports/{kind}': [
      ...REPORT_KINDS.map(kind => ({ params: { kind } })),
      { params: { kind: 'hours' }, ...ofMember },
      { params: { kind: 'hours' }, query: { stationId: ids.station, format: 'xlsx' } },
      {
        params: { kind: 'ppe' },
        query: { itemId: ids.ppe },
        otherPermittedCallerName: 'otherOfficer',
      },
    ],
  };
}
