import { silentLogger } from '../../server/dev/databases.ts';
import { seedDemoDepartment } from '../../server/dev/demo/index.ts';
import { TEST_LOGINS } from '../../server/dev/demo/testLogins.ts';
import { createFakeMailer } from '../../server/dev/fakeMailer.ts';
import { createFakePushGateway } from '../../server/dev/fakePushGateway.ts';
import { createDiskMediaStorage } from '../../server/src/modules/media/mediaStorage.ts';
import { systemClock } from '../../server/src/time/clock.ts';

const FIREFIGHTER_ID = `SELECT id FROM members WHERE email = '${TEST_LOGINS.firefighter.email}'`;
const ASSIGNMENTS = `assignments WHERE member_id = (${FIREFIGHTER_ID})`;
const LAST_WORKED_ASSIGNMENT = `${ASSIGNMENTS} AND status = 'worked' ORDER BY start DESC`;

function selectMostInspected(targetType) {
  return `SELECT target_id FROM inspections WHERE target_type = '${targetType}'
    GROUP BY target_id, target_name ORDER BY count(*) DESC, target_name`;
}

/** The query that gives each path parameter its value in the demo department. */
const PARAMETER_QUERIES = {
  memberId: FIREFIGHTER_ID,
  shiftId: `SELECT shift_id FROM ${ASSIGNMENTS} AND status = 'assigned' AND start > now() ORDER BY start`,
  workedShiftId: `SELECT shift_id FROM ${LAST_WORKED_ASSIGNMENT}`,
  assignmentId: `SELECT id FROM ${LAST_WORKED_ASSIGNMENT}`,
  templateId: 'SELECT id FROM shift_templates ORDER BY name',
  rotationId: "SELECT id FROM rotations WHERE pattern = 'custom'",
  replacementId: `SELECT request_id FROM replacement_offers WHERE member_id = (${FIREFIGHTER_ID}) ORDER BY sent_at DESC`,
  offeredAssignmentId: `SELECT id FROM ${ASSIGNMENTS} AND id IN (SELECT requested_assignment_id FROM swaps)`,
  swapId: `SELECT id FROM swaps WHERE requested_assignment_id IN (SELECT id FROM ${ASSIGNMENTS})`,
  leaveId: `SELECT id FROM leaves WHERE member_id = (${FIREFIGHTER_ID}) ORDER BY starts_on`,
  deadlineId: 'SELECT id FROM availability_deadlines',
  activityId: 'SELECT id FROM activities',
  entityType: "SELECT 'member'",
  courseId: 'SELECT id FROM courses ORDER BY name',
  sessionId: 'SELECT id FROM training_sessions WHERE start > now() ORDER BY start',
  certificationId: `SELECT id FROM certifications WHERE member_id = (${FIREFIGHTER_ID}) ORDER BY expires_on`,
  assetId: selectMostInspected('asset'),
  itemId: `SELECT id FROM ppe_items WHERE member_id = (${FIREFIGHTER_ID}) ORDER BY type`,
  targetType: "SELECT 'asset'",
  targetId: selectMostInspected('asset'),
  targetIds: selectMostInspected('asset'),
  inspectionId: 'SELECT id FROM inspections ORDER BY result DESC NULLS LAST, inspected_at DESC',
  buildingId: 'SELECT building_id FROM response_plans ORDER BY title',
  planId: 'SELECT id FROM response_plans ORDER BY title',
  waterPointId: selectMostInspected('water_point'),
};

/** Seeds the server's database, and returns the value of each path parameter. */
export async function seedDemoRecords({ database, mediaDirectory, url }) {
  await seedDemoDepartment({
    database,
    clock: systemClock,
    mailer: createFakeMailer(),
    pushGateway: createFakePushGateway(),
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    logger: silentLogger,
    publicUrl: url,
  });

  const parameters = {};
  for (const [name, query] of Object.entries(PARAMETER_QUERIES)) {
    const { rows } = await database.pool.query({ text: `${query} LIMIT 1`, rowMode: 'array' });
    if (rows.length === 0) throw new Error(`The demo has no record for path parameter "${name}"`);
    parameters[name] = rows[0][0];
  }
  return parameters;
}
