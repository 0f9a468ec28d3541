import { beforeEach, expect, test } from 'vitest';
import { addAsset, listItems } from '../../../test/testAssets.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { addPpeItem, postPpeEvent } from '../../../test/testPpe.ts';
import { PUMP_SLOT } from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addShift, addStaffedShift } from '../../../test/testShifts.ts';
import { addCertification } from '../../../test/testTraining.ts';

/** In UTC, this shift starts on the 13th. */
const TUESDAY_NIGHT = { start: '2027-01-12T22:00', end: '2027-01-13T06:00' };

const server = setUpTestServer();
let department, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  member = await department.addMember({ skills: ['pump_operator'] });
});

async function listIssues(client = department.admin) {
  return (await listItems(client, '/readiness')).flatMap(({ issues }) => issues);
}

test('a staffed station with a vehicle in service has no issue', async () => {
  await addStaffedShift(department, member, PUMP_SLOT);
  await addAsset(department);
  expect(await listIssues()).toEqual([]);
});

test.each([
  ['2027-01-22', 1],
  ['2027-01-23', 0],
])('a vacant slot on %s gives %i issue', async (date, expectedCount) => {
  await addShift(department, { ...PUMP_SLOT, start: `${date}T20:00`, end: `${date}T23:00` });
  expect(await listIssues()).toHaveLength(expectedCount);
});

test('a slot whose member lacks its skill is an issue', async () => {
  const { shift } = await addStaffedShift(department, await department.addMember(), PUMP_SLOT);
  expect(await listIssues()).toMatchObject([
    { kind: 'skill', id: shift.id, skills: ['pump_operator'] },
  ]);
});

test('with several stations, only the slot whose member lacks its skill is an issue', async () => {
  await department.addStation();
  await addStaffedShift(department, member, PUMP_SLOT);
  const { shift } = await addStaffedShift(department, await department.addMember(), PUMP_SLOT);
  expect(await listIssues()).toMatchObject([{ kind: 'skill', id: shift.id }]);
});

test.each([
  ['2027-01-11', 1],
  ['2027-01-12', 0],
])(
  'a certification that expires on %s gives a shift on the 12th %i issue',
  async (expiresOn, expectedCount) => {
    await addStaffedShift(department, member, TUESDAY_NIGHT);
    await addCertification(department, member, { expiresOn });
    expect(await listIssues()).toHaveLength(expectedCount);
  },
);

test('a renewed certification is no issue', async () => {
  await addStaffedShift(department, member);
  await addCertification(department, member, { expiresOn: '2027-01-01' });
  await addCertification(department, member, { issuedOn: '2027-01-02', expiresOn: '2030-01-02' });
  expect(await listIssues()).toEqual([]);
});

test('an expired certification is no issue when its member has no shift', async () => {
  await addCertification(department, member, { expiresOn: '2027-01-01' });
  expect(await listIssues()).toEqual([]);
});

test("a scheduled member's unusable PPE is one issue", async () => {
  await addStaffedShift(department, member);
  await addPpeItem(department, { memberId: member.id, retirementDate: '2027-01-11' });
  const helmet = await addPpeItem(department, { memberId: member.id, type: 'helmet' });
  await expectSuccess(postPpeEvent(department.admin, helmet, 'sent_to_repair'));
  expect(await listIssues()).toMatchObject([
    { kind: 'ppe', recordId: member.id, ppeTypes: ['coat', 'helmet'] },
  ]);
});

test('retiring PPE is no issue when the member has a usable spare', async () => {
  await addStaffedShift(department, member);
  await addPpeItem(department, { memberId: member.id, retirementDate: '2027-01-11' });
  await addPpeItem(department, { memberId: member.id });
  expect(await listIssues()).toEqual([]);
});

test('a member on leave who is still scheduled is an issue', async () => {
  const { shift } = await addStaffedShift(department, member);
  const { id } = await expectSuccess(
    member.post('/leaves', { startsOn: '2027-01-12', endsOn: '2027-01-12' }),
  );
  await expectSuccess(department.admin.post(`/leaves/${id}/approve`));
  expect(await listIssues()).toMatchObject([{ kind: 'leave', shiftId: shift.id }]);
});

test("an officer does not see another station's issues", async () => {
  await addShift(department, PUMP_SLOT);
  const { id } = await department.addStation();
  expect(
    await listIssues(await department.addMember({ role: 'officer', stationIds: [id] })),
  ).toEqual([]);
});

test("an officer's dashboard lists a vehicle out of service first", async () => {
  await addShift(department, PUMP_SLOT);
  await addAsset(department, { status: 'out_of_service' });
  const officer = await department.addMember({ role: 'officer' });
  const { data } = await expectSuccess(officer.get('/dashboard'));
  expect(data.readiness.items).toMatchObject([{ kind: 'vehicle' }, { kind: 'skill' }]);
});
