import { beforeEach, expect, test } from 'vitest';
import { listItems } from '../../../test/testAssets.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { expectRefusal, setAvailability } from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let department, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  member = await department.addMember();
});

function postDeadline(fields = {}, client = department.admin) {
  return client.post('/availability-deadlines', {
    stationId: department.stationId,
    startsOn: '2027-02-01',
    endsOn: '2027-02-28',
    dueOn: '2027-01-20',
    ...fields,
  });
}

const addDeadline = () => expectSuccess(postDeadline());
const postAction = (client, { id }, action) =>
  expectSuccess(client.post(`/availability-deadlines/${id}/${action}`));
const readOwnDeadline = async () => (await listItems(member, '/availability-deadlines'))[0];

async function countAlerts(client, kind) {
  return (await listItems(client, '/alerts')).filter(alert => alert.kind === kind).length;
}

async function runDailyChecks(...dates) {
  for (const date of dates) {
    await server.setClock(`${date}T08:00:00-05:00`);
    await expectSuccess(department.admin.post('/daily-check'));
  }
}

test('a new deadline alerts the part-time members only', async () => {
  const fullTimeMember = await department.addMember({ employment: 'full_time' });
  await addDeadline();
  expect(await countAlerts(member, 'availability_requested')).toBe(1);
  expect(await countAlerts(fullTimeMember, 'availability_requested')).toBe(0);
});

test.each([
  ['2027-02-28', 'entered'],
  ['2027-03-01', 'none'],
])('an entry on %s makes the answer "%s"', async (date, expected) => {
  await addDeadline();
  await setAvailability(member, `${date}T20:00`, `${date}T23:00`);
  expect((await readOwnDeadline()).ownAnswer).toBe(expected);
});

test('an entry older than the deadline is not an answer', async () => {
  await setAvailability(member, '2027-02-10T06:00', '2027-02-10T18:00');
  await server.advanceClock(1000);
  await addDeadline();
  expect((await readOwnDeadline()).ownAnswer).toBe('none');
});

test("only officers see the members' answers", async () => {
  const { respondents } = await addDeadline();
  expect(respondents).toContainEqual(expect.objectContaining({ id: member.id, answer: 'none' }));
  expect((await readOwnDeadline()).respondents).toBeUndefined();
});

test('a member without an answer is reminded three days before and on the due date', async () => {
  await addDeadline();
  await runDailyChecks('2027-01-16', '2027-01-17', '2027-01-18', '2027-01-20');
  expect(await countAlerts(member, 'availability_reminder')).toBe(2);
});

test('a member who has confirmed is not reminded', async () => {
  await postAction(member, await addDeadline(), 'confirm');
  await runDailyChecks('2027-01-20');
  expect(await countAlerts(member, 'availability_reminder')).toBe(0);
});

test('two reminders from an officer on one day give one alert', async () => {
  const deadline = await addDeadline();
  await postAction(department.admin, deadline, 'remind');
  await postAction(department.admin, deadline, 'remind');
  expect(await countAlerts(member, 'availability_reminder')).toBe(1);
});

test('missing answers are reported once after the due date', async () => {
  await addDeadline();
  await runDailyChecks('2027-01-20', '2027-01-21', '2027-01-22');
  expect(await countAlerts(department.admin, 'availability_overdue')).toBe(1);
});

test.each(['2027-01-08', '2027-02-02'])('the due date %s is refused', async dueOn => {
  await expectRefusal(postDeadline({ dueOn }), 400, 'invalid_availability_deadline');
});

test('an officer cannot set a deadline for another station', async () => {
  const { id } = await department.addStation();
  const officer = await department.addMember({ role: 'officer', stationIds: [id] });
  await expectRefusal(postDeadline({}, officer), 403, 'not_permitted');
});
