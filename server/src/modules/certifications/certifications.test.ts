import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addCertification, addCourse, listOwnCertifications } from '../../../test/testTraining.ts';
import { evaluateExpiry } from './expiry.ts';

const server = setUpTestServer();
let department, admin, member;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  member = await department.addMember();
});

async function runDailyCheck(date = '2027-01-09') {
  await server.setClock(`${date}T09:00:00-05:00`);
  await expectSuccess(admin.post('/daily-check'));
  await server.runDueJobs();
}

function listSentTitles() {
  return server.pushGateway.sends
    .filter(send => send.memberId === member.id)
    .filter(
      (send, index, sends) =>
        sends.findIndex(other => other.data.alertId === send.data.alertId) === index,
    )
    .map(send => send.title);
}

async function addOtherStationOfficer() {
  const station = await department.addStation();
  return department.addMember({ role: 'officer', stationIds: [station.id] });
}

test.each([
  [null, 'valid', null],
  ['2027-03-11', 'valid', null],
  ['2027-03-10', 'expiring', 60],
  ['2027-02-09', 'expiring', 60],
  ['2027-02-08', 'expiring', 30],
  ['2027-01-09', 'expiring', 30],
  ['2027-01-08', 'expired', null],
])('on 2027-01-09, expiry %s is %s with threshold %s', (expiresOn, status, alertThresholdDays) => {
  expect(evaluateExpiry(expiresOn, '2027-01-09')).toMatchObject({ status, alertThresholdDays });
});

test('a certification stays valid through the local evening of its expiry date', async () => {
  await addCertification(department, member, { expiresOn: '2027-01-28' });
  await server.setClock('2027-01-28T23:30:00-05:00');
  expect(await listOwnCertifications(member)).toMatchObject([
    { expiresOn: '2027-01-28', daysRemaining: 0 },
  ]);
});

describe('daily check', () => {
  test('raises only the 30-day alert for a certification that expires in 29 days', async () => {
    await addCertification(department, member, { expiresOn: '2027-02-07' });
    await runDailyCheck();
    expect(listSentTitles()).toEqual(['Certification à renouveler d’ici 30 jours']);
  });

  test('raises each threshold once', async () => {
    await addCertification(department, member, { expiresOn: '2027-03-10' });
    for (const date of [
      '2027-01-09',
      '2027-01-10',
      '2027-02-08',
      '2027-03-10',
      '2027-03-11',
      '2027-03-12',
    ]) {
      await runDailyCheck(date);
    }
    expect(listSentTitles()).toEqual([
      'Certification à renouveler d’ici 60 jours',
      'Certification à renouveler d’ici 30 jours',
      'Certification expirée',
    ]);
  });

  test('alerts the member, their officers and the administrators only', async () => {
    const officer = await department.addMember({ role: 'officer' });
    await addOtherStationOfficer();
    await addCertification(department, member, { expiresOn: '2027-02-07' });
    await runDailyCheck();
    expect(new Set(server.pushGateway.sends.map(send => send.memberId))).toEqual(
      new Set([member.id, officer.id, admin.id]),
    );
  });

  test('ignores a certification that was renewed', async () => {
    await addCertification(department, member, { expiresOn: '2027-02-07' });
    await addCertification(department, member, { issuedOn: '2027-01-05', expiresOn: '2030-01-05' });
    await runDailyCheck();
    expect(listSentTitles()).toEqual([]);
  });
});

describe('renewal', () => {
  let original;
  const renewCertification = () =>
    addCertification(department, member, {
      name: 'premiers SOINS',
      issuedOn: '2027-01-05',
      expiresOn: '2030-01-05',
    });

  beforeEach(async () => {
    original = await addCertification(department, member, { expiresOn: '2027-02-07' });
  });

  test('replaces the earlier certification in the list', async () => {
    const { id } = await renewCertification();
    expect(await listOwnCertifications(member)).toMatchObject([{ id, status: 'valid' }]);
  });

  test('keeps the earlier certification in the history', async () => {
    const { id, history } = await renewCertification();
    expect(history).toMatchObject([{ id }, { id: original.id, status: 'renewed' }]);
  });

  test('resolves the alert', async () => {
    await runDailyCheck();
    await renewCertification();
    expect((await member.get('/alerts')).body.items).toMatchObject([
      { refId: original.id, resolvedAt: expect.any(String) },
    ]);
  });

  test('is undone by deleting it', async () => {
    await admin.delete(`/certifications/${(await renewCertification()).id}`);
    expect(await listOwnCertifications(member)).toMatchObject([{ id: original.id }]);
  });
});

describe('course link', () => {
  test("gives a certification without an expiry date the course's validity", async () => {
    const course = await addCourse(department);
    expect(await addCertification(department, member)).toMatchObject({
      courseId: course.id,
      expiresOn: '2027-06-01',
    });
  });

  test('is made when the course is added later', async () => {
    await addCertification(department, member);
    const course = await addCourse(department);
    expect(await listOwnCertifications(member)).toMatchObject([{ courseId: course.id }]);
  });

  test.each([
    ['recalculates a default', undefined, '2028-06-01'],
    ['keeps an entered', '2027-09-15', '2027-09-15'],
  ])('%s expiry date when the validity changes', async (_title, expiresOn, expected) => {
    const course = await addCourse(department);
    await addCertification(department, member, { expiresOn });
    await expectSuccess(admin.patch(`/courses/${course.id}`, { validityMonths: 48 }));
    expect(await listOwnCertifications(member)).toMatchObject([{ expiresOn: expected }]);
  });
});

describe('refusals', () => {
  let path;

  beforeEach(async () => {
    path = `/certifications/${(await addCertification(department, member)).id}`;
  });

  test.each([
    [{ expiresOn: '2024-05-31' }, 'certification_expires_before_issue'],
    [{ issuedOn: '2027-01-10' }, 'certification_issued_in_future'],
  ])('%j gives %s', async (changes, code) => {
    expect((await admin.patch(path, changes)).body).toMatchObject({ status: 400, code });
  });

  test("a firefighter cannot read a colleague's certification", async () => {
    const colleague = await department.addMember();
    expect((await colleague.get(path)).status).toBe(403);
  });

  test("an officer's list omits the members of other stations", async () => {
    const officer = await addOtherStationOfficer();
    expect((await officer.get('/certifications')).body.items).toEqual([]);
  });

  test('a firefighter cannot extend their own certification', async () => {
    expect((await member.patch(path, { expiresOn: '2040-01-01' })).status).toBe(403);
  });
});
