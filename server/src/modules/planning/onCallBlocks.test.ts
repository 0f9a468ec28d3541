import { beforeEach, expect, test } from 'vitest';
import { expectSuccess } from '../../../test/testDepartment.ts';
import { createPlanningDepartment, listAlerts, listCrewIds } from '../../../test/testPlanning.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, readShift } from '../../../test/testShifts.ts';

const BLOCK = { start: '2027-02-05T18:00:00-05:00', end: '2027-02-08T06:00:00-05:00' };

const server = setUpTestServer();
let department, holder, colleague;

beforeEach(async () => {
  department = await createPlanningDepartment(server);
  holder = await department.addFullTimer();
  colleague = await department.addFullTimer();
});

function postBlock(fields = {}) {
  const { admin, stationId } = department;
  const requiredSkills = [{ skill: null, count: 1 }];
  return admin.post('/on-call-blocks', { ...BLOCK, stationId, requiredSkills, ...fields });
}

/** Assigns the holder through the middle one of three segments. */
async function addStaffedBlock(fields = {}) {
  await expectSuccess(postBlock(fields));
  const [, segment] = await department.listShifts();
  return { segment, assignment: await addAssignment(department, segment, holder) };
}

async function replaceHolder(fields = {}) {
  const { assignment } = await addStaffedBlock();
  const request = await expectSuccess(
    holder.post('/replacements', { assignmentId: assignment.id, ...fields }),
  );
  return expectSuccess(colleague.post(`/replacements/${request.id}/accept`));
}

async function expectCrewOnEverySegment(memberIds) {
  expect(listCrewIds(await department.listShifts())).toEqual([memberIds, memberIds, memberIds]);
}

test('a block is divided into segments of at most 24 hours', async () => {
  await expectSuccess(postBlock());

  expect(await department.listShifts()).toMatchObject([
    { block: BLOCK, start: BLOCK.start, end: '2027-02-06T18:00:00-05:00' },
    { block: BLOCK, end: '2027-02-07T18:00:00-05:00' },
    { block: BLOCK, end: BLOCK.end },
  ]);
});

test.each([
  ['2027-02-19T18:01', 'block_too_long'],
  ['2027-02-05T18:00', 'shift_ends_before_start'],
])('a block that ends on %s is refused with %s', async (end, code) => {
  expect((await postBlock({ end })).body).toMatchObject({ status: 400, code });
});

test('assigning one segment assigns the block, with one alert', async () => {
  await addStaffedBlock();

  await expectCrewOnEverySegment([holder.id]);
  expect(await listAlerts(holder)).toHaveLength(1);
});

test('a block counts once in the upcoming shifts', async () => {
  await addStaffedBlock();

  const response = await holder.get(`/members/${holder.id}/upcoming-shifts`);

  expect(response.body.items).toMatchObject([{ start: BLOCK.start, block: BLOCK }]);
});

test('removing a member from one segment removes them from the block', async () => {
  const { assignment } = await addStaffedBlock();

  await expectSuccess(department.admin.delete(`/assignments/${assignment.id}`));

  await expectCrewOnEverySegment([]);
});

test.each(['confirmed', 'cancelled'])('the status %s applies to the whole block', async status => {
  const { segment } = await addStaffedBlock({ status: 'planned' });

  await expectSuccess(department.admin.patch(`/shifts/${segment.id}`, { status }));

  expect(await department.listShifts()).toMatchObject([{ status }, { status }, { status }]);
});

test('a segment cannot move', async () => {
  const { segment } = await addStaffedBlock();

  const response = await department.admin.patch(`/shifts/${segment.id}`, { date: '2027-02-20' });

  expect(response.body).toMatchObject({ status: 409, code: 'block_not_movable' });
});

test('one accepted request replaces the whole block', async () => {
  expect(await replaceHolder()).toMatchObject(BLOCK);

  await expectCrewOnEverySegment([colleague.id]);
});

test('requests from two segments are the same request', async () => {
  const { assignment } = await addStaffedBlock();
  const lastSegment = await readShift(holder, (await department.listShifts())[2]);

  const [first, second] = await Promise.all(
    [assignment, lastSegment.assignments[0]].map(({ id }) =>
      expectSuccess(holder.post('/replacements', { assignmentId: id })),
    ),
  );

  expect(second.id).toBe(first.id);
});

test('two evenings of one block are requested and replaced separately', async () => {
  const { assignment } = await addStaffedBlock();
  const requests = await Promise.all(
    ['2027-02-05', '2027-02-07'].map(date => {
      const evening = { start: `${date}T19:00`, end: `${date}T22:00` };
      return expectSuccess(
        holder.post('/replacements', { assignmentId: assignment.id, ...evening }),
      );
    }),
  );

  for (const { id } of requests) await expectSuccess(colleague.post(`/replacements/${id}/accept`));

  expect((await department.listShifts()).map(({ crew }) => crew.length)).toEqual([2, 1, 2]);
});

test('a member available for one segment only is not offered the block', async () => {
  const { segment, assignment } = await addStaffedBlock();
  const partTimer = await department.addMember();
  await expectSuccess(
    partTimer.post('/availability', { start: segment.start, end: segment.end, available: true }),
  );

  const response = await department.admin.post('/replacements', { assignmentId: assignment.id });

  expect(response.body.offeredTo.sort()).toEqual([department.admin.id, colleague.id].sort());
});

test('a partial replacement across two segments keeps the slot filled', async () => {
  await replaceHolder({ start: '2027-02-07T12:00', end: '2027-02-07T22:00' });

  const segments = await department.listShifts();

  expect(segments.map(({ crew }) => crew.length)).toEqual([1, 2, 2]);
  expect(segments.map(({ filledCount }) => filledCount)).toEqual([1, 1, 1]);
});

test('reversing a replacement gives every segment back', async () => {
  const request = await replaceHolder({ start: '2027-02-06T12:00', end: '2027-02-07T22:00' });

  await expectSuccess(department.admin.post(`/replacements/${request.id}/reverse`));

  await expectCrewOnEverySegment([holder.id]);
  expect(await department.getStatus()).toMatchObject({ vacancyCount: 0 });
});

test('claiming the slot of one segment claims the block', async () => {
  await expectSuccess(postBlock());
  const lastSegment = await readShift(holder, (await department.listShifts())[2]);

  await expectSuccess(holder.post(`/slots/${lastSegment.slots[0].id}/claim`));

  await expectCrewOnEverySegment([holder.id]);
});

test('roster generation gives the whole block to one member', async () => {
  await expectSuccess(postBlock());
  const { assignments } = await department.previewRoster();

  await expectSuccess(
    department.admin.post('/planning/roster', { ...department.period, assignments }),
  );

  await expectCrewOnEverySegment([assignments[0].memberId]);
});

test('an on-call week that starts in the period is generated whole', async () => {
  const template = await department.addTemplate({ type: 'on_call', durationHours: 24 });
  const teams = [await department.addTeam('A', [holder]), await department.addTeam('B')];
  await department.addRotation('on_call_week', [template], teams, { anchorDate: '2027-02-26' });

  await department.generateShifts();

  const marchShifts = await department.listShifts({ from: '2027-03-01', to: '2027-03-31' });
  expect(marchShifts).toHaveLength(4);
  expect(marchShifts[3]).toMatchObject({
    crew: [{ memberId: holder.id }],
    block: { start: '2027-02-26T06:00:00-05:00', end: '2027-03-05T06:00:00-05:00' },
  });
});

test.each([
  ['2027-02-06', ['expired_certification']],
  ['2027-02-07', []],
])('a certification valid through %s gives the warnings %j', async (expiresOn, expected) => {
  const { admin } = department;
  const member = await department.addFullTimer({ skills: ['hazmat'] });
  const course = await expectSuccess(
    admin.post('/courses', { name: 'Matières dangereuses', linkedSkill: 'hazmat' }),
  );
  const certification = { memberId: member.id, courseId: course.id, issuedOn: '2026-01-01' };
  await expectSuccess(
    admin.post('/certifications', { ...certification, name: course.name, expiresOn }),
  );
  await expectSuccess(postBlock({ requiredSkills: [{ skill: 'hazmat', count: 1 }] }));
  const [segment] = await department.listShifts();

  expect((await addAssignment(department, segment, member)).warnings).toEqual(expected);
});
