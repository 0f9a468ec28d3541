import { randomUUID } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import { runInDepartment } from '../../src/db/departmentScope.ts';
import { issueSignInCode } from '../../src/modules/auth/signInCodeService.ts';
import { createClient, createEmail, expectSuccess } from '../testDepartment.ts';
import { PDF_CONTENT } from '../testMedia.ts';
import { ROAD_FILE } from '../testTiles.ts';
import { PRIVATE_TEXT } from './accessRules.ts';
import { ASSET_FILE } from './requestOverrides.ts';
import { addPlanningRecords, addShiftRecords, addSwapRecords } from './staffingRecords.ts';

/** The source of each demo record. `:station` is the first station, and `:member` its firefighter. */
const RECORD_SOURCES = {
  onCallTemplate: 'shift_templates WHERE station_id = :station AND duration_minutes = 1440',
  demoTeam: 'teams WHERE station_id = :station ORDER BY name',
  availability: 'availability_entries WHERE member_id = :member ORDER BY starts_at',
  workedAssignment: `assignments WHERE member_id = :member AND status = 'worked' ORDER BY start DESC`,
  filledReplacement: `replacement_requests WHERE status = 'filled' ORDER BY start`,
  rotation: 'rotations WHERE station_id = :station',
  deadline: 'availability_deadlines WHERE station_id = :station',
  type: 'activity_types ORDER BY name',
  checklist: `checklists WHERE target_type = 'asset' ORDER BY name`,
  asset: `assets WHERE station_id = :station AND kind = 'vehicle' ORDER BY name`,
  schedule: 'maintenance_schedules WHERE asset_id = :asset ORDER BY name',
  ppe: `ppe_items WHERE member_id = :member AND status = 'in_service' ORDER BY retirement_date DESC, type`,
  ppeEvent: `ppe_events WHERE item_id = :ppe AND type = 'cleaned' ORDER BY date`,
  course: 'courses ORDER BY name',
  trainingRecord: 'training_records WHERE member_id = :member ORDER BY completed_on DESC',
  building: `buildings WHERE id IN (SELECT target_id FROM deficiencies WHERE status = 'open') ORDER BY address`,
  waterPoint: 'water_points WHERE station_id = :station ORDER BY status DESC, number',
  plan: 'response_plans ORDER BY title',
};

async function findDemoRecords({ db }, knownIds) {
  const ids = { ...knownIds };
  for (const [name, source] of Object.entries(RECORD_SOURCES)) {
    const boundSource = source.replaceAll(/:(\w+)/g, (_match, key) => `'${ids[key]}'`);
    const { rows } = await db.executeQuery(CompiledQuery.raw(`SELECT id FROM ${boundSource}`));
    if (rows.length === 0) throw new Error(`The demo department has no ${name}: ${source}`);
    ids[name] = rows[0].id;
  }
  return {
    ...ids,
    item: ids.ppe,
    target: ids.ppe,
    record: ids.ppe,
    'labels/sheet': ids.ppe,
    ppeSet: ids.member,
    unused: randomUUID(),
  };
}

async function addSignInRecords({ admin }, _ids, server) {
  const issueCode = async email => ({
    email,
    code: await issueSignInCode(server.dependencies, email),
  });
  const tokens = await admin.post('/auth/verify', await issueCode(createEmail()));
  const secondDevice = await createClient(server, admin.email);
  const sessions = await expectSuccess(secondDevice.get('/sessions'));
  return {
    signIn: await issueCode(createEmail()),
    calendarToken: (await admin.post('/calendar-feed')).url.split('/').at(-2),
    refreshToken: tokens.refreshToken,
    session: sessions.items.find(({ isCurrent }) => isCurrent).id,
  };
}

async function addAdministrationRecords({ admin }, ids) {
  const addMember = () =>
    admin.create('/members', {
      displayName: 'Alex Recrue',
      email: createEmail(),
      role: 'firefighter',
      employment: 'part_time',
      stationIds: [ids.station],
      skills: [],
    });
  return {
    rank: await admin.create('/ranks', { name: 'Cadet' }),
    allRanks: (await admin.get('/ranks')).items.map(({ id }) => id),
    skill: await admin.create('/skills', { name: 'Drone' }),
    invitedMember: await addMember(),
    inactiveMember: await addMember().then(async id => {
      await admin.post(`/members/${id}/deactivate`);
      return id;
    }),
    streetMap: (await admin.upload('/street-maps', ROAD_FILE, 'rues.geojson')).id,
  };
}

async function addStationRecords({ officer }, ids) {
  const date = '2027-01-08';
  const { key } = await officer.upload('/media', PDF_CONTENT, `${PRIVATE_TEXT}.pdf`);
  return {
    key,
    memberDocument: await officer.create('/member-documents', {
      memberId: ids.member,
      title: PRIVATE_TEXT,
      documentKey: key,
    }),
    certification: await officer.create('/certifications', {
      memberId: ids.member,
      name: PRIVATE_TEXT,
      issuedOn: date,
      expiresOn: '2027-01-10',
    }),
    inspection: await officer.create('/inspections', {
      targetType: 'ppe',
      targetId: ids.ppe,
      date,
      result: 'deficiency',
      editedAt: `${date}T08:00`,
    }),
    deficiency: (await officer.get(`/deficiencies?targetId=${ids.ppe}`)).items[0].id,
    maintenanceRecord: await officer.create(`/assets/${ids.asset}/maintenance-records`, {
      title: 'Vidange',
      date,
    }),
    flowTest: await officer.create(`/water-points/${ids.waterPoint}/flow-tests`, {
      date,
      flowLpm: 1500,
    }),
    activity: await officer.create('/activities', {
      stationId: ids.station,
      typeId: ids.type,
      start: `${date}T08:00`,
      end: `${date}T10:00`,
      memberIds: [ids.member],
    }),
    timesheetChecksum: (await officer.get(`/members/${officer.id}/timesheet?date=2027-01-01`))
      .checksum,
    trainingSession: await officer.create('/training-sessions', {
      courseId: ids.course,
      stationId: ids.station,
      start: `${date}T08:00`,
      end: `${date}T10:00`,
    }),
  };
}

async function addImportRecords({ admin, officer }) {
  const addImport = async author =>
    (await author.upload('/imports', ASSET_FILE, 'biens.csv', { entityType: 'asset' })).id;
  return { import: await addImport(officer), adminImport: await addImport(admin) };
}

/** The id of one record of each entity, at the first station and in a state that allows actions. */
export async function prepareRecords(server, departmentId, callers) {
  const { firefighter, colleague, officer } = callers;
  const ids = await runInDepartment(server.dependencies, departmentId, context =>
    findDemoRecords(context, {
      station: firefighter.stationIds[0],
      member: firefighter.id,
      colleague: colleague.id,
      officer: officer.id,
    }),
  );
  for (const addRecords of [
    addSignInRecords,
    addAdministrationRecords,
    addShiftRecords,
    addSwapRecords,
    addPlanningRecords,
    addStationRecords,
    addImportRecords,
  ]) {
    Object.assign(ids, await addRecords(callers, ids, server));
  }
  return { ...ids, attendanceSheet: ids.trainingSession };
}
