import { beforeAll, describe, expect, test } from 'vitest';
import { addActivity } from '../../../test/testActivities.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { addMemberDocument, createImage, uploadFile } from '../../../test/testMedia.ts';
import { addPpeItem, postPpeInspection } from '../../../test/testPpe.ts';
import { createReplacementScenario, expectRefusal } from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';
import { addCertification } from '../../../test/testTraining.ts';

const server = setUpTestServer();

async function listTablesContaining(text) {
  const { pool } = server.dependencies.database;
  const { rows } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const searches = rows.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS name FROM ${tablename} AS stored WHERE stored::text ILIKE $1`,
  );
  return (await pool.query(searches.join(' UNION '), [`%${text}%`])).rows.map(row => row.name);
}

async function anonymizeMember({ admin }, { id }) {
  await expectSuccess(admin.post(`/members/${id}/deactivate`));
  return expectSuccess(admin.post(`/members/${id}/anonymize`));
}

/** Copies the member's name into a stored evaluation, alerts, an inspection and notes. */
async function addMentions(department, member) {
  await department.createRequest();
  await addCertification(department, member, { expiresOn: '2027-01-20' });
  await expectSuccess(department.admin.post('/daily-check'));
  const item = await addPpeItem(department, { memberId: member.id });
  await expectSuccess(
    postPpeInspection(department.admin, item, { notes: 'Porté par\nZOE QUENNEVILLE' }),
  );
  await addActivity(department, [member], { notes: 'Joindre Zoé Quenneville au (819) 555-0142.' });
}

async function addPrivateReasons(department, member) {
  const { assignment: worked } = await addStaffedShift(department, member, {
    start: '2026-12-28T08:00',
    end: '2026-12-28T20:00',
  });
  const override = { hoursWorked: 5, overrideReason: 'Migraine' };
  await expectSuccess(department.admin.patch(`/assignments/${worked.id}`, override));
  const { assignment } = await addStaffedShift(department, member);
  await expectSuccess(
    member.post('/replacements', { assignmentId: assignment.id, reason: 'Migraine' }),
  );
  await expectSuccess(
    member.post('/leaves', { startsOn: '2027-02-01', endsOn: '2027-02-02', reason: 'Migraine' }),
  );
}

async function addPersonalFiles(member) {
  const photo = await expectSuccess(
    uploadFile(server, member, await createImage(8, 8).jpeg().toBuffer()),
  );
  await expectSuccess(member.put(`/members/${member.id}/photo`, { photoKey: photo.key }));
  return [photo.key, await addMemberDocument(server, member, 'migraine.pdf')];
}

describe('an anonymized member', () => {
  let department, member, fileKeys, tablesBefore, totalsBefore;

  async function readTotals() {
    const paths = ['/reports/hours?from=2026-12-01&to=2026-12-31', '/timesheets?date=2026-12-28'];
    const bodies = await Promise.all(paths.map(path => expectSuccess(department.admin.get(path))));
    return bodies.map(body => body.totals);
  }

  beforeAll(async () => {
    department = await createReplacementScenario(server);
    member = await department.addMember({
      displayName: 'Zoé Quenneville',
      phone: '819 555-0142',
      employeeNumber: 'MAT-77',
    });
    await addMentions(department, member);
    await addPrivateReasons(department, member);
    fileKeys = await addPersonalFiles(member);
    await expectSuccess(
      department.admin.patch(`/members/${member.id}`, { displayName: 'Zoé Vaillancourt' }),
    );
    await expectSuccess(department.admin.post('/timesheets/lock', { date: '2026-12-28' }));
    tablesBefore = await listTablesContaining('Quenneville');
    totalsBefore = await readTotals();

    await anonymizeMember(department, member);
    await server.runDueJobs();
  });

  test('is no longer named in any table that had a copy of a former name', async () => {
    expect(tablesBefore).toEqual(
      expect.arrayContaining([
        'activities',
        'alerts',
        'audit_events',
        'inspections',
        'replacement_events',
      ]),
    );
    expect(await listTablesContaining('Quenneville')).toEqual([]);
  });

  test.each(['Vaillancourt', 'Zoé', '555-0142', 'MAT-77', 'Migraine'])(
    'leaves %s in no table',
    async text => {
      expect(await listTablesContaining(text)).toEqual([]);
    },
  );

  test('leaves their email address in no table', async () => {
    expect(await listTablesContaining(member.email)).toEqual([]);
  });

  test('has no photo or document in storage', async () => {
    const files = fileKeys.map(key =>
      server.dependencies.mediaStorage.openFile(`${department.id}/media/${key}/original`),
    );
    expect(await Promise.all(files)).toEqual([undefined, undefined]);
  });

  test('still counts in the totals', async () => {
    expect(totalsBefore).toMatchObject([{ hoursWorked: 5 }, { totalHours: 8 }]);
    expect(await readTotals()).toEqual(totalsBefore);
  });

  test('stays in the audit log under a pseudonym', async () => {
    const { items } = await expectSuccess(
      department.admin.get('/audit-events?recordType=member_documents'),
    );
    expect(items.at(-1).sentence).toBe('Ancien membre 1 a ajouté un document d’Ancien membre 1');
  });

  test('cannot be reactivated', async () => {
    await expectRefusal(
      department.admin.post(`/members/${member.id}/reactivate`),
      409,
      'member_anonymized',
    );
  });
});

test('an active member cannot be anonymized', async () => {
  const { admin, addMember } = await createTestDepartment(server);
  const member = await addMember();
  await expectRefusal(admin.post(`/members/${member.id}/anonymize`), 409, 'member_still_active');
});

test("longer names that contain the member's name are kept", async () => {
  const department = await createTestDepartment(server);
  const member = await department.addMember({ displayName: 'Marc Roy' });
  await department.addMember({ displayName: 'Jean-Marc Roy' });
  await department.addMember({ displayName: 'Marc Roy fils' });
  const otherNames = 'Jean-Marc Roy, Marc Roy fils et Marc Royer';
  const { id } = await addActivity(department, [member], { notes: `Marc Roy, ${otherNames}` });
  await anonymizeMember(department, member);
  const { notes } = await expectSuccess(department.admin.get(`/activities/${id}`));
  expect(notes).toBe(`Ancien membre 1, ${otherNames}`);
});

describe('with a colleague of the same name', () => {
  const displayName = 'Luc Paquette';
  let department, member, colleague, request, activity;

  beforeAll(async () => {
    department = await createReplacementScenario(server);
    member = await department.addMember({ displayName });
    colleague = await department.addMember({ displayName });
    request = await department.createRequest();
    activity = await addActivity(department, [member], { notes: `Appelé par ${displayName}` });
    await expectSuccess(
      colleague.post('/leaves', {
        startsOn: '2027-02-01',
        endsOn: '2027-02-02',
        reason: displayName,
      }),
    );
    await anonymizeMember(department, member);
  });

  async function getEvaluatedName({ id }) {
    const { rows } = await server.dependencies.database.pool.query(
      `SELECT jsonb_path_query(evaluation, '$.** ? (@.memberId == $id).displayName', $2) AS name
      FROM replacement_events WHERE request_id = $1`,
      [request.id, { id }],
    );
    return rows[0].name;
  }

  test("the colleague's own record keeps the name", async () => {
    const { items } = await expectSuccess(colleague.get('/leaves'));
    expect(items).toMatchObject([{ reason: displayName }]);
  });

  test('a ranking that lists both keeps the name of the colleague only', async () => {
    expect([await getEvaluatedName(colleague), await getEvaluatedName(member)]).toEqual([
      displayName,
      '[nom retiré]',
    ]);
  });

  test('a note that may mean either is not attributed to the former member', async () => {
    const { notes } = await expectSuccess(department.admin.get(`/activities/${activity.id}`));
    expect(notes).toBe('Appelé par [nom retiré]');
  });
});

test('the same person keeps their name and access in another department', async () => {
  const department = await createTestDepartment(server);
  const member = await department.addMember();
  await expectSuccess(
    member.post('/departments', {
      name: 'Autre service',
      province: 'QC',
      stationName: 'Caserne',
      displayName: 'Léa Tremblay',
    }),
  );
  await anonymizeMember(department, member);
  const { items } = await expectSuccess(member.get('/audit-events?recordType=members'));
  expect(items).toMatchObject([{ sentence: 'Léa Tremblay a ajouté le profil de Léa Tremblay' }]);
});
