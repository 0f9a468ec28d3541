import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createTestDepartment } from '../../../test/testDepartment.ts';
import { downloadFile, readArchive, requestDownload } from '../../../test/testDownloads.ts';
import { addMemberDocument, PDF_CONTENT } from '../../../test/testMedia.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addStaffedShift } from '../../../test/testShifts.ts';

const PUSH_TOKEN = 'push-token-of-the-member';

const server = setUpTestServer();
let department, member, ownFileName, colleagueFileName, published, draft;

const runQuery = (text, values) => server.dependencies.database.pool.query(text, values);
const listMediaNames = entries => Object.keys(entries).filter(name => name.startsWith('media/'));

beforeAll(async () => {
  await createTestDepartment(server, { name: 'Autre service', displayName: 'Sofia Roy' });
  department = await createTestDepartment(server);
  member = await department.addMember({ phone: '+1 819 555-0101' });
  const colleague = await department.addMember({ displayName: 'Marc Gagnon' });
  ownFileName = `media/${await addMemberDocument(server, member, 'permis.pdf')}-permis.pdf`;
  colleagueFileName = `media/${await addMemberDocument(server, colleague, 'a/b.pdf')}-a_b.pdf`;
  published = await addStaffedShift(department, member);
  draft = await addStaffedShift(department, member, {
    start: '2027-01-14T08:00',
    end: '2027-01-14T20:00',
    status: 'planned',
  });
  await runQuery('INSERT INTO push_tokens (department_id, member_id, token) VALUES ($1, $2, $3)', [
    department.id,
    member.id,
    PUSH_TOKEN,
  ]);
});

describe("the department's archive", () => {
  let entries;

  beforeAll(async () => {
    entries = await readArchive(await downloadFile(server, department.admin, '/department/export'));
  });

  test('has every table that has a department', async () => {
    const { rows } = await runQuery(
      "SELECT table_name FROM information_schema.columns WHERE column_name = 'department_id'",
    );
    expect(Object.keys(entries)).toEqual(
      expect.arrayContaining(rows.map(row => `tables/${row.table_name}.csv`)),
    );
  });

  test('has every uploaded file', () => {
    expect(entries).toMatchObject({ [ownFileName]: PDF_CONTENT, [colleagueFileName]: PDF_CONTENT });
  });

  test('keeps text that starts with + as text', () => {
    expect(entries['tables/members.csv'].toString()).toContain(",'+1 819 555-0101,");
  });

  test.each([PUSH_TOKEN, 'Sofia Roy', 'Autre service'])('does not contain %s', text => {
    expect(Object.values(entries).join()).not.toContain(text);
  });
});

describe("a member's archive", () => {
  let entries;

  beforeAll(async () => {
    entries = await readArchive(await downloadFile(server, member, '/me/export'));
  });

  test('has their profile and assignments', () => {
    expect(entries['tables/members.csv'].toString()).toContain('Léa Tremblay');
    expect(entries['tables/assignments.csv'].toString()).toContain(published.assignment.id);
  });

  test('has their documents only', () => {
    expect(listMediaNames(entries)).toEqual([ownFileName]);
  });

  test('names no colleague', () => {
    expect(Object.values(entries).join()).not.toMatch(/Gagnon|Bergeron/);
  });

  test('reveals no draft', () => {
    expect(Object.values(entries).join()).not.toContain(draft.shift.id);
  });
});

test('an abandoned download releases its database connection', async () => {
  const { pool } = server.dependencies.database;
  const { id, admin } = await createTestDepartment(server);
  await runQuery(
    `INSERT INTO audit_events (department_id, entity_type, after)
     SELECT $1, 'stations', jsonb_build_object('name', gen_random_uuid()) FROM generate_series(1, 10000)`,
    [id],
  );
  const response = await requestDownload(server, admin, '/department/export');
  await response.body.cancel();
  await vi.waitFor(() => expect(pool.idleCount).toBe(pool.totalCount), { timeout: 10_000 });
});
