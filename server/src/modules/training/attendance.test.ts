import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import {
  addCertification,
  addCourse,
  listOwnCertifications,
  putAttendance,
} from '../../../test/testTraining.ts';

const server = setUpTestServer();
let department, course, admin, member, otherStation;

beforeEach(async () => {
  department = await createTestDepartment(server);
  course = await addCourse(department);
  admin = department.admin;
  member = await department.addMember();
  otherStation = await department.addStation();
});

describe('attendance sheet', () => {
  const id = randomUUID();
  const saveSheet = (members, fields) =>
    expectSuccess(putAttendance(admin, course, members, { id, ...fields }));

  test('issues a certification to each attendee', async () => {
    await saveSheet([member, admin]);
    const expected = { name: 'Premiers soins', issuedOn: '2027-01-08', expiresOn: '2030-01-08' };
    expect((await admin.get('/certifications')).body.items).toMatchObject([expected, expected]);
  });

  test("adds its hours to the attendee's profile", async () => {
    await saveSheet([member]);
    const { trainingHours } = await expectSuccess(member.get(`/members/${member.id}/hours`));
    expect(trainingHours).toEqual({ month: 3, year: 3 });
  });

  test('renews an expired certification', async () => {
    await addCertification(department, member, { expiresOn: '2026-12-01' });
    await saveSheet([member]);
    expect(await listOwnCertifications(member)).toMatchObject([{ status: 'valid' }]);
  });

  test("clamps the expiry date to the month's end", async () => {
    await saveSheet([member], { completedOn: '2024-02-29' });
    expect(await listOwnCertifications(member)).toMatchObject([{ expiresOn: '2027-02-28' }]);
  });

  test('gives the same result when it is sent again', async () => {
    const first = await saveSheet([member], { editedAt: '2027-01-09T08:00' });
    expect(await saveSheet([member], { editedAt: '2027-01-09T08:00' })).toEqual(first);
  });

  test('withdraws the certification of a member who is removed', async () => {
    await saveSheet([member]);
    await saveSheet([], { absentMemberIds: [member.id] });
    expect(await listOwnCertifications(member)).toEqual([]);
  });

  test('loses to a later removal', async () => {
    await saveSheet([], { absentMemberIds: [member.id], editedAt: '2027-01-09T08:30' });
    expect(await saveSheet([member], { editedAt: '2027-01-09T08:00' })).toEqual({
      applied: false,
      entity: { id, records: [] },
    });
  });

  test('merges an earlier edit that lists other members', async () => {
    await saveSheet([admin], { editedAt: '2027-01-09T08:30' });
    expect(await saveSheet([member], { editedAt: '2027-01-09T08:00' })).toMatchObject({
      applied: true,
      entity: { records: [{ memberId: admin.id }, { memberId: member.id }] },
    });
  });

  test('is refused for a future date', async () => {
    const response = await putAttendance(admin, course, [member], { completedOn: '2027-01-10' });
    expect(response.body).toMatchObject({ status: 400, code: 'training_in_future' });
  });

  test("is refused for a member outside the officer's stations", async () => {
    const officer = await department.addMember({ role: 'officer', stationIds: [otherStation.id] });
    expect((await putAttendance(officer, course, [officer, member])).status).toBe(403);
  });
});

describe('training record', () => {
  let record;

  beforeEach(async () => {
    record = await expectSuccess(
      admin.post('/training-records', {
        memberId: member.id,
        courseId: course.id,
        completedOn: '2027-01-05',
        hours: 4,
      }),
    );
  });

  test('is listed for its member', async () => {
    expect((await member.get('/training-records')).body.items).toEqual([record]);
  });

  test('is deleted with its certification', async () => {
    await admin.delete(`/training-records/${record.id}`);
    expect(await listOwnCertifications(member)).toEqual([]);
  });

  test("cannot be deleted by another station's officer", async () => {
    const officer = await department.addMember({ role: 'officer', stationIds: [otherStation.id] });
    expect((await officer.delete(`/training-records/${record.id}`)).status).toBe(403);
  });

  test('keeps its certification from being deleted alone', async () => {
    expect((await admin.delete(`/certifications/${record.certificationId}`)).body.code).toBe(
      'certification_issued_by_training',
    );
  });
});

describe('session', () => {
  const postSession = (fields, client = admin) =>
    client.post('/training-sessions', {
      courseId: course.id,
      start: '2027-01-08T21:30',
      end: '2027-01-08T23:00',
      ...fields,
    });
  const listSessions = async query => (await member.get(`/training-sessions?${query}`)).body.items;

  test('is listed on the local date on which it starts', async () => {
    await postSession();
    expect(await listSessions('from=2027-01-08&to=2027-01-08')).toMatchObject([
      { start: '2027-01-08T21:30:00-05:00' },
    ]);
  });

  test('passes any station filter only when it has no station', async () => {
    await postSession();
    await postSession({ stationId: otherStation.id });
    expect(await listSessions(`stationId=${department.stationId}`)).toMatchObject([
      { stationId: null },
    ]);
  });

  test('shows a firefighter only their own record', async () => {
    const { id } = await expectSuccess(postSession());
    await putAttendance(admin, course, [member, admin], { id });
    expect((await member.get(`/training-sessions/${id}`)).body).toMatchObject({
      attendeeCount: 2,
      records: [{ memberId: member.id }],
    });
  });

  test('cannot be deleted once it has attendance', async () => {
    const { id } = await expectSuccess(postSession());
    await putAttendance(admin, course, [member], { id });
    expect((await admin.delete(`/training-sessions/${id}`)).body.code).toBe(
      'session_has_attendance',
    );
  });

  test('cannot be changed to end before it starts', async () => {
    const { id } = await expectSuccess(postSession());
    expect(
      (await admin.patch(`/training-sessions/${id}`, { end: '2027-01-08T20:00' })).body.code,
    ).toBe('invalid_session_time');
  });

  test('cannot be scheduled by an officer for another station', async () => {
    const officer = await department.addMember({ role: 'officer' });
    expect((await postSession({ stationId: otherStation.id }, officer)).status).toBe(403);
  });
});
